export { EventScreen as default } from '../../../../features/wildlife/EventScreen.tsx';
