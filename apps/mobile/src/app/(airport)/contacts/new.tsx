export { NewContactScreen as default } from '../../../features/directory/formScreens.tsx';
