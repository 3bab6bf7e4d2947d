import { isResolved } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { isNotamCurrent } from '@airfield/domain/notams/rules';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useNow } from '../../sync/useNow.ts';
import { Banner } from '../../ui/Banner.tsx';
import { NotamCard } from './NotamCard.tsx';
import { useDiscrepancyNotams } from './queries.ts';

/** A discrepancy's NOTAMs, and a prompt while it lacks the one that it needs. */
export function DiscrepancyNotams({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const now = useNow();
  const canWrite = usePermission('notam:write');
  const { data: notams = [], status } = useDiscrepancyNotams(discrepancy.id);
  const isMissing = isResolved(discrepancy)
    ? discrepancy.status === 'corrected' && status === 'ready' && notams.length === 0
    : status !== 'loading' && !notams.some((notam) => isNotamCurrent(notam, now));

  return (
    <>
      {discrepancy.notamRequired && isMissing && (
        <Banner
          icon={Megaphone}
          tone="danger"
          title="Air carriers must be told"
          message={
            canWrite ? 'File the NOTAM, then record it here.' : 'A supervisor has yet to record the NOTAM.'
          }
          onPress={canWrite ? () => router.push(`/notams/new?discrepancyId=${discrepancy.id}`) : undefined}
        />
      )}
      <NotamCard notams={notams} />
    </>
  );
}
