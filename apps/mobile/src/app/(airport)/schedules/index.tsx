export { ScheduleListScreen as default } from '../../../features/schedules/ScheduleListScreen.tsx';
