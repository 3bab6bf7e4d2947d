export { EditBinScreen as default } from '../../../../features/warehouse/EditBinScreen.tsx';
