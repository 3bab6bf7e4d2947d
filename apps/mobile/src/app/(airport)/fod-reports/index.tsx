export { FodListScreen as default } from '../../../features/fod/FodListScreen.tsx';
