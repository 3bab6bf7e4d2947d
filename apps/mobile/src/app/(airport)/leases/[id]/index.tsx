export { LeaseScreen as default } from '../../../../features/directory/LeaseScreen.tsx';
