export { RunwayStatusScreen as default } from '../../features/runwayStatus/RunwayStatusScreen.tsx';
