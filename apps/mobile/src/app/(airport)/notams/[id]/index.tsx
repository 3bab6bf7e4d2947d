export { NotamScreen as default } from '../../../../features/notams/NotamScreen.tsx';
