export { EditScheduleScreen as default } from '../../../../features/schedules/EditScheduleScreen.tsx';
