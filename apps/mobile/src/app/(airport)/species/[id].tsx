export { AirportSpeciesScreen as default } from '../../../features/wildlife/history/AirportSpeciesScreen.tsx';
