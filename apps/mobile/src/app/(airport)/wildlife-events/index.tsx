export { WildlifeScreen as default } from '../../../features/wildlife/WildlifeScreen.tsx';
