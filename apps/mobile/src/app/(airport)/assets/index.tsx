export { AssetListScreen as default } from '../../../features/assets/AssetListScreen.tsx';
