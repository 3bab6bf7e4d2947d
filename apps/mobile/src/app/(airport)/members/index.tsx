export { MemberListScreen as default } from '../../../features/members/MemberListScreen.tsx';
