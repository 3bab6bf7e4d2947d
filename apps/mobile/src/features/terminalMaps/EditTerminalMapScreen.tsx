import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { terminalMapCollection } from './queries.ts';
import { TerminalMapForm } from './TerminalMapForm.tsx';

export function EditTerminalMapScreen(): ReactElement {
  return (
    <RouteRecord collection={terminalMapCollection} permission="settings:write">
      {(terminalMap) => <TerminalMapForm terminalMap={terminalMap} />}
    </RouteRecord>
  );
}
