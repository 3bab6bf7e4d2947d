export { EditAssetScreen as default } from '../../../../features/assets/EditAssetScreen.tsx';
