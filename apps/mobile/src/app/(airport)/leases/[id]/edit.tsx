export { EditLeaseScreen as default } from '../../../../features/directory/EditLeaseScreen.tsx';
