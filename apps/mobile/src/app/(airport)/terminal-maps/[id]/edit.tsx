export { EditTerminalMapScreen as default } from '../../../../features/terminalMaps/EditTerminalMapScreen.tsx';
