export { EditContactScreen as default } from '../../../../features/directory/EditContactScreen.tsx';
