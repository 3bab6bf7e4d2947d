export { NewTerminalMapScreen as default } from '../../../features/terminalMaps/NewTerminalMapScreen.tsx';
