import type { Media } from '@airfield/domain/media/schemas';
import { formatDay } from '@airfield/domain/time/format';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { InspectionLinkRow } from '../inspections/InspectionLinkRow.tsx';
import { MediaGrid } from '../media/MediaGrid.tsx';
import { MediaTile } from '../media/MediaTile.tsx';
import { useRecordFiles } from '../media/queries.ts';
import { MediaViewer } from '../media/viewer/MediaViewer.tsx';
import { Byline } from '../members/Byline.tsx';
import { useMemberNames } from '../members/queries.ts';
import { NotamRow } from '../notams/NotamRow.tsx';
import { useDiscrepancyNotams } from '../notams/queries.ts';

const PHOTO_SIZE = 76;

function SourceDiscrepancy({
  discrepancyId,
  media,
}: {
  discrepancyId: string;
  media: Media[];
}): ReactElement {
  const clock = useAirportClock();
  const getMemberName = useMemberNames();
  const { data: discrepancy } = useRecord(discrepancyCollection, discrepancyId);
  const title = discrepancy
    ? `Found by ${getMemberName(discrepancy.createdBy) ?? 'field staff'}, ${formatDay(discrepancy.reportedAt, clock)}`
    : 'Raised from a finding';
  const files = useRecordFiles({ id: discrepancyId, media });
  return (
    <>
      <ListRow
        title={title}
        titleVariant="body"
        leading={<Icon icon={ClipboardCheck} color="textSecondary" />}
        onPress={() => router.push(`/discrepancies/${discrepancyId}`)}
      />
      {files.length > 0 && (
        <Column padding="lg" style={{ paddingTop: 0 }}>
          <MediaGrid files={files} maxTileCount={3} />
        </Column>
      )}
    </>
  );
}

/** The note, beside the latest photo of the work. */
function CompletionNote({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photos = workOrder.media.filter(
    ({ id, kind }) => kind === 'photo' && workOrder.invoices.every(({ mediaId }) => mediaId !== id),
  );
  const latestPhoto = photos.at(-1);
  return (
    <Row align="flex-start" gap="md" padding="lg">
      {latestPhoto && (
        <Column style={{ width: PHOTO_SIZE, height: PHOTO_SIZE }}>
          <MediaTile file={latestPhoto} onPress={() => setIsViewerOpen(true)} />
        </Column>
      )}
      <Column fill gap="sm">
        <Text selectable>{workOrder.completionNote}</Text>
        <Byline userId={workOrder.submittedBy} instant={workOrder.submittedAt} />
      </Column>
      {isViewerOpen && (
        <MediaViewer files={photos} initialIndex={photos.length - 1} onClose={() => setIsViewerOpen(false)} />
      )}
    </Row>
  );
}

/** What was asked for, what was done, and where it came from. */
export function WorkOrderSummary({ workOrder }: { workOrder: WorkOrder }): ReactElement | null {
  const { description, completionNote, discrepancyId } = workOrder;
  const { data: notams = [] } = useDiscrepancyNotams(discrepancyId);
  // A finding's page links to its own inspection.
  const inspectionId = usePermission('inspection:run') && !discrepancyId ? workOrder.inspectionId : null;
  if (!description && !completionNote && !discrepancyId && !inspectionId) return null;

  return (
    <Card>
      {description ? (
        <Column padding="lg">
          <Text selectable>{description}</Text>
        </Column>
      ) : null}
      {completionNote ? <CompletionNote workOrder={workOrder} /> : null}
      {discrepancyId ? (
        <SourceDiscrepancy discrepancyId={discrepancyId} media={workOrder.discrepancyMedia} />
      ) : null}
      {notams.map((notam) => (
        <NotamRow key={notam.id} notam={notam} />
      ))}
      {inspectionId ? <InspectionLinkRow inspectionId={inspectionId} /> : null}
    </Card>
  );
}
