export { NewMeterScreen as default } from '../../../features/maintenance/NewMeterScreen.tsx';
