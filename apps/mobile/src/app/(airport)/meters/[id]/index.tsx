export { MeterScreen as default } from '../../../../features/maintenance/MeterScreen.tsx';
