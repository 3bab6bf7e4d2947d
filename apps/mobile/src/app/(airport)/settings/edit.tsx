export { EditAirportScreen as default } from '../../../features/airports/EditAirportScreen.tsx';
