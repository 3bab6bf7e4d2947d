export { NewEventScreen as default } from '../../../features/wildlife/NewEventScreen.tsx';
