export { PartsCounterScreen as default } from '../../../features/warehouse/PartsCounterScreen.tsx';
