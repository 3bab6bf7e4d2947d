export { AttentionScreen as default } from '../../features/home/AttentionScreen.tsx';
