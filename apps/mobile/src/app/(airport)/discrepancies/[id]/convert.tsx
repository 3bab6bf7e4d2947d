export { ConvertDiscrepancyScreen as default } from '../../../../features/discrepancies/ConvertDiscrepancyScreen.tsx';
