export { EditLeaseScreen as default } from '../../../../features/directory/formScreens.tsx';
