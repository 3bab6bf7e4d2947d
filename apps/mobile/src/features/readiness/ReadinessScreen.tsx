import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { partition } from 'es-toolkit/array';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { useReadinessItems } from './queries.ts';
import { ReadinessRow } from './ReadinessRow.tsx';

const SCOPE_MESSAGE = 'Checked against 12 months of records.';

function getSectionTitle({ code, acknowledgement }: ReadinessItem): string {
  if (acknowledgement) return 'Acknowledged';
  return READINESS_CODES[code].isUrgent ? 'Urgent' : 'To follow up';
}

function ReadinessSummary({ openItemCount }: { openItemCount: number }): ReactElement {
  return openItemCount > 0 ? (
    <Banner
      icon={ShieldAlert}
      tone="warning"
      title={`An inspector would find ${formatCount(openItemCount, 'item')} today`}
      message={SCOPE_MESSAGE}
    />
  ) : (
    <Banner icon={ShieldCheck} tone="success" title="Every item has a note" message={SCOPE_MESSAGE} />
  );
}

export function ReadinessScreen(): ReactElement {
  const state = useReadinessItems();
  const items = state.data ?? [];
  const [openItems, acknowledgedItems] = partition(items, (item) => !item.acknowledgement);
  return (
    <PermissionGuard title="Readiness" permission="records:manage">
      <Screen title="Readiness">
        <RecordList
          state={mapLoadState(state, () => [...openItems, ...acknowledgedItems])}
          header={items.length > 0 && <ReadinessSummary openItemCount={openItems.length} />}
          hasSeparateCards
          getSectionTitle={getSectionTitle}
          renderRow={(item) => <ReadinessRow item={item} />}
          empty={
            <EmptyState icon={ShieldCheck} tone="success" title="No gaps found" message={SCOPE_MESSAGE} />
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
