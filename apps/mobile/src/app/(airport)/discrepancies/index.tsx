export { DiscrepancyListScreen as default } from '../../../features/discrepancies/DiscrepancyListScreen.tsx';
