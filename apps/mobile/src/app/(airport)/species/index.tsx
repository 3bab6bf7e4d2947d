export { SpeciesListScreen as default } from '../../../features/wildlife/history/SpeciesListScreen.tsx';
