export { NewLeaseScreen as default } from '../../../features/directory/NewLeaseScreen.tsx';
