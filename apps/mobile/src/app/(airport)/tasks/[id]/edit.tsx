export { EditTaskScreen as default } from '../../../../features/tasks/EditTaskScreen.tsx';
