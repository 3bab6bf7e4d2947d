export { EditNotamScreen as default } from '../../../../features/notams/EditNotamScreen.tsx';
