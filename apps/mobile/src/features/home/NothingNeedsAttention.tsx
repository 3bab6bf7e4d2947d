import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';

export function NothingNeedsAttention(): ReactElement {
  const message = usePermission('inspection:manage')
    ? 'Findings from the field appear here as soon as they are reported.'
    : 'Your work orders and tasks appear here as soon as they are assigned.';
  return <EmptyState icon={ShieldCheck} tone="success" title="Nothing needs attention." message={message} />;
}
