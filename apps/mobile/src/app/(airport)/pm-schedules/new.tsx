export { NewPmScheduleScreen as default } from '../../../features/maintenance/NewPmScheduleScreen.tsx';
