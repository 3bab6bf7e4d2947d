import type { ReactElement } from 'react';
import { Screen } from '../../../ui/Screen.tsx';
import { PermissionGuard } from '../../records/PermissionGuard.tsx';
import { SpeciesPicker } from '../../species/SpeciesPicker.tsx';
import { openSpeciesHistory } from '../navigation.ts';

export function SpeciesListScreen(): ReactElement {
  return (
    <PermissionGuard title="Species" permission="safety:write">
      <Screen title="Species">
        <SpeciesPicker onSelect={openSpeciesHistory} />
      </Screen>
    </PermissionGuard>
  );
}
