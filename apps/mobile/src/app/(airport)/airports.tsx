export { SwitchAirportScreen as default } from '../../features/airports/SwitchAirportScreen.tsx';
