export { NewPartScreen as default } from '../../../features/warehouse/NewPartScreen.tsx';
