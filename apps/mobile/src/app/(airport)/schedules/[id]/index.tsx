export { ScheduleScreen as default } from '../../../../features/schedules/ScheduleScreen.tsx';
