export { InviteMemberScreen as default } from '../../../features/members/InviteMemberScreen.tsx';
