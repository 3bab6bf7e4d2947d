export { OccurrenceListScreen as default } from '../../features/maintenance/OccurrenceListScreen.tsx';
