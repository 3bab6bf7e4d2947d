export { EditReviewPolicyScreen as default } from '../../../../features/reviewPolicies/EditReviewPolicyScreen.tsx';
