export { MemberScreen as default } from '../../../../features/members/MemberScreen.tsx';
