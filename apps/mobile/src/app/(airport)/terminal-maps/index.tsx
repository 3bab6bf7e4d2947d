export { TerminalMapListScreen as default } from '../../../features/terminalMaps/TerminalMapListScreen.tsx';
