export { HandoverScreen as default } from '../../../../features/wildlife/handover/HandoverScreen.tsx';
