export { CustomFieldSetListScreen as default } from '../../../features/customFields/CustomFieldSetListScreen.tsx';
