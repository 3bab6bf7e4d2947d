export { ContactScreen as default } from '../../../../features/directory/ContactScreen.tsx';
