export { EditDiscrepancyScreen as default } from '../../../../features/discrepancies/EditDiscrepancyScreen.tsx';
