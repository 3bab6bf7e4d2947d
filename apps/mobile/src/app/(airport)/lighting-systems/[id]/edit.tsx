export { EditLightingSystemScreen as default } from '../../../../features/lighting/EditLightingSystemScreen.tsx';
