export { ReviewPolicyListScreen as default } from '../../../features/reviewPolicies/ReviewPolicyListScreen.tsx';
