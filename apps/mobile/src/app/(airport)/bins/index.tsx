export { BinListScreen as default } from '../../../features/warehouse/BinListScreen.tsx';
