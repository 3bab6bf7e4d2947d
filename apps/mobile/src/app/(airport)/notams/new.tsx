export { NewNotamScreen as default } from '../../../features/notams/NewNotamScreen.tsx';
