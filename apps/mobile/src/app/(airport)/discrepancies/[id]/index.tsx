export { DiscrepancyScreen as default } from '../../../../features/discrepancies/DiscrepancyScreen.tsx';
