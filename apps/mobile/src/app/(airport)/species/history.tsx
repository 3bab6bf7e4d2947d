export { SpeciesHistoryScreen as default } from '../../../features/wildlife/history/SpeciesHistoryScreen.tsx';
