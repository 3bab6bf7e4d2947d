import type { Media, MediaFile } from '@airfield/domain/media/schemas';
import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { RowChevron } from '../../ui/RowChevron.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { InspectionLinkRow } from '../inspections/InspectionLinkRow.tsx';
import { MediaGrid } from '../media/MediaGrid.tsx';
import { MediaTile } from '../media/MediaTile.tsx';
import { useRecordFiles } from '../media/queries.ts';
import { MediaViewer } from '../media/viewer/MediaViewer.tsx';
import { Byline } from '../members/Byline.tsx';
import { NotamRow } from '../notams/NotamRow.tsx';
import { useDiscrepancyNotams } from '../notams/queries.ts';
import { AssigneeRow } from '../records/AssigneeRow.tsx';

const PHOTO_SIZE = 76;
const NARROW_PHOTO_SIZE = 56;

/** Shows the first of `photos` beside its children. A tap opens them all. */
function PhotoRow({ photos, children }: { photos: MediaFile[]; children: ReactNode }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoSize = useIsNarrowScreen() ? NARROW_PHOTO_SIZE : PHOTO_SIZE;
  return (
    <Row align="flex-start" gap="md" padding="lg">
      {photos[0] && (
        <Column style={{ width: photoSize, height: photoSize }}>
          <MediaTile file={photos[0]} onPress={() => setIsViewerOpen(true)} />
        </Column>
      )}
      <Column fill>{children}</Column>
      {isViewerOpen && <MediaViewer files={photos} initialIndex={0} onClose={() => setIsViewerOpen(false)} />}
    </Row>
  );
}

function SourceDiscrepancy({
  discrepancyId,
  media,
}: {
  discrepancyId: string;
  media: Media[];
}): ReactElement {
  const { data: discrepancy } = useRecord(discrepancyCollection, discrepancyId);
  const files = useRecordFiles({ id: discrepancyId, media });
  const hasSinglePhoto = files.length === 1 && files[0]?.kind === 'photo';
  return (
    <>
      <PhotoRow photos={hasSinglePhoto ? files : []}>
        <Touchable onPress={() => router.push(`/discrepancies/${discrepancyId}`)}>
          <Row>
            <Column fill gap="xs">
              <Text variant="label" color="textSecondary">
                Discrepancy
              </Text>
              <Text numberOfLines={3}>{discrepancy?.description ?? 'See what was reported'}</Text>
              {discrepancy && <Byline userId={discrepancy.createdBy} instant={discrepancy.reportedAt} />}
            </Column>
            <RowChevron />
          </Row>
        </Touchable>
      </PhotoRow>
      {!hasSinglePhoto && files.length > 0 && (
        <Column padding="lg" style={{ paddingTop: 0 }}>
          <MediaGrid files={files} maxTileCount={3} />
        </Column>
      )}
    </>
  );
}

/** The note, beside the latest photo of the work. */
function CompletionNote({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const photos = useRecordFiles(workOrder).filter(
    ({ id, kind }) => kind === 'photo' && workOrder.invoices.every(({ mediaId }) => mediaId !== id),
  );
  return (
    <PhotoRow photos={photos.reverse()}>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          What was done
        </Text>
        <Text selectable>{workOrder.completionNote}</Text>
        <Byline userId={workOrder.submittedBy} instant={workOrder.submittedAt} />
      </Column>
    </PhotoRow>
  );
}

/** What was found, what was asked for, what was done, and who has the work while it is unfinished. */
export function WorkOrderSummary({ workOrder }: { workOrder: WorkOrder }): ReactElement | null {
  const { description, completionNote, discrepancyId } = workOrder;
  const { data: notams = [] } = useDiscrepancyNotams(discrepancyId);
  // A discrepancy's screen links to its own inspection.
  const inspectionId = usePermission('inspection:run') && !discrepancyId ? workOrder.inspectionId : null;
  const isUnfinished = isWorkOrderUnfinished(workOrder);
  if (!isUnfinished && !description && !completionNote && !discrepancyId && !inspectionId) return null;

  return (
    <Card>
      {discrepancyId ? (
        <SourceDiscrepancy discrepancyId={discrepancyId} media={workOrder.discrepancyMedia} />
      ) : null}
      {description ? (
        <Column padding="lg">
          <Text selectable>{description}</Text>
        </Column>
      ) : null}
      {completionNote ? <CompletionNote workOrder={workOrder} /> : null}
      {isUnfinished && <AssigneeRow assigneeId={workOrder.assigneeId} dueAt={workOrder.dueAt} />}
      {notams.map((notam) => (
        <NotamRow key={notam.id} notam={notam} />
      ))}
      {inspectionId ? <InspectionLinkRow inspectionId={inspectionId} /> : null}
    </Card>
  );
}
