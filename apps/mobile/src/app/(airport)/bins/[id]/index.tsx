export { BinScreen as default } from '../../../../features/warehouse/BinScreen.tsx';
