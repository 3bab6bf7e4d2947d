export { EditCategoryScreen as default } from '../../../../features/categories/EditCategoryScreen.tsx';
