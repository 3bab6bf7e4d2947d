export { EditPmScheduleScreen as default } from '../../../../features/maintenance/EditPmScheduleScreen.tsx';
