export { NewScheduleScreen as default } from '../../../features/schedules/NewScheduleScreen.tsx';
