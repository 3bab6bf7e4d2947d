export { ScanScreen as default } from '../../features/assets/ScanScreen.tsx';
