export { PropertyScreen as default } from '../../../../features/directory/PropertyScreen.tsx';
