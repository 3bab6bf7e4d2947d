import type { ReactElement } from 'react';
import { PartListScreen } from './PartListScreen.tsx';

export function WarehouseTabScreen(): ReactElement {
  return <PartListScreen variant="tab" />;
}
