export { NotamListScreen as default } from '../../../features/notams/NotamListScreen.tsx';
