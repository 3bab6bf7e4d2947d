export { EditMeterScreen as default } from '../../../../features/maintenance/EditMeterScreen.tsx';
