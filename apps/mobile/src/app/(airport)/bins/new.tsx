export { NewBinScreen as default } from '../../../features/warehouse/NewBinScreen.tsx';
