export { EditHandoverScreen as default } from '../../../../features/wildlife/handover/EditHandoverScreen.tsx';
