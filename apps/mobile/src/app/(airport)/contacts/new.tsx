export { NewContactScreen as default } from '../../../features/directory/NewContactScreen.tsx';
