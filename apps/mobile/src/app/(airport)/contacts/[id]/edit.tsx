export { EditContactScreen as default } from '../../../../features/directory/formScreens.tsx';
