export { NewAssetScreen as default } from '../../../features/assets/NewAssetScreen.tsx';
