export { PartScreen as default } from '../../../../features/warehouse/PartScreen.tsx';
