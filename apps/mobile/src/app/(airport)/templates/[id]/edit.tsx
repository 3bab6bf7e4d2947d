export { EditTemplateScreen as default } from '../../../../features/templates/EditTemplateScreen.tsx';
