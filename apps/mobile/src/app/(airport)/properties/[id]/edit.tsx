export { EditPropertyScreen as default } from '../../../../features/directory/formScreens.tsx';
