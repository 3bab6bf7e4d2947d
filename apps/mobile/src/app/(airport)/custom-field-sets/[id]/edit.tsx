export { EditCustomFieldSetScreen as default } from '../../../../features/customFields/EditCustomFieldSetScreen.tsx';
