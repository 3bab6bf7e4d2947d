export { EditPartScreen as default } from '../../../../features/warehouse/EditPartScreen.tsx';
