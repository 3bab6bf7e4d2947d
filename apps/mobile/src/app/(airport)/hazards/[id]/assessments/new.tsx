export { NewAssessmentScreen as default } from '../../../../../features/hazards/NewAssessmentScreen.tsx';
