export { EditPropertyScreen as default } from '../../../../features/directory/EditPropertyScreen.tsx';
