export { NewCategoryScreen as default } from '../../../features/categories/NewCategoryScreen.tsx';
