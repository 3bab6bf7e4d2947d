export { NewCustomFieldSetScreen as default } from '../../../features/customFields/NewCustomFieldSetScreen.tsx';
