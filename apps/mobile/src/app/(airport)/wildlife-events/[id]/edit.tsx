export { EditEventScreen as default } from '../../../../features/wildlife/EditEventScreen.tsx';
