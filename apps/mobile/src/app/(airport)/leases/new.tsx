export { NewLeaseScreen as default } from '../../../features/directory/formScreens.tsx';
