export { LightingSystemScreen as default } from '../../../../features/lighting/LightingSystemScreen.tsx';
