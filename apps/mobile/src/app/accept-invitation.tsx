export { AcceptInvitationScreen as default } from '../features/accounts/AcceptInvitationScreen.tsx';
