export { NewHandoverScreen as default } from '../../../features/wildlife/handover/NewHandoverScreen.tsx';
