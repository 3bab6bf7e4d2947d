import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type TerminalMapRow = Omit<TerminalMap, 'media'>;

export interface TerminalMapTables {
  terminalMaps: RecordTable<TerminalMapRow>;
}
