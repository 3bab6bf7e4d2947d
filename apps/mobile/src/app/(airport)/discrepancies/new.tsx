export { NewDiscrepancyScreen as default } from '../../../features/discrepancies/NewDiscrepancyScreen.tsx';
