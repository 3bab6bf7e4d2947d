import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen.tsx';

export function WarehouseTabScreen(): ReactElement {
  return (
    <Screen title="Warehouse" variant="tab">
      {null}
    </Screen>
  );
}
