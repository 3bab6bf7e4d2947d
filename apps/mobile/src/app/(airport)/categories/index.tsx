export { CategoryListScreen as default } from '../../../features/categories/CategoryListScreen.tsx';
