export { NewTemplateScreen as default } from '../../../features/templates/NewTemplateScreen.tsx';
