export { NewPropertyScreen as default } from '../../../features/directory/NewPropertyScreen.tsx';
