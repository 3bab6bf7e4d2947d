export { PmScheduleScreen as default } from '../../../../features/maintenance/PmScheduleScreen.tsx';
