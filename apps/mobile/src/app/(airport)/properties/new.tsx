export { NewPropertyScreen as default } from '../../../features/directory/formScreens.tsx';
