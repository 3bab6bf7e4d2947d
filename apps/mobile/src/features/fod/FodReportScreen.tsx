import { getFodRetentionEndDate } from '@airfield/domain/fod/rules';
import type { FodReport } from '@airfield/domain/fod/schemas';
import { router } from 'expo-router';
import Bolt from 'lucide-react-native/icons/bolt';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { getFieldValue } from '../../sync/fields.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { TimelineSection } from '../audit/TimelineSection.tsx';
import { CustomAnswersSection } from '../customFields/CustomAnswersSection.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { useMemberNames } from '../members/queries.ts';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { useFieldFormatter } from '../sync/useFieldFormatter.ts';
import { FodLocationBadge, getFodStatus } from './FodRow.tsx';
import { useFodMutations } from './mutations.ts';
import { FOD_DETAIL_FIELDS, fodCollection } from './queries.ts';

function FodReportDetail({
  report,
  onRefresh,
}: {
  report: FodReport;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { timezone } = useAirport();
  const { markRemoved } = useFodMutations();
  const { getLabel, formatValue } = useFieldFormatter('fod_report');
  const reporterName = useMemberNames()(report.createdBy);
  const retentionEndDate = getFodRetentionEndDate(report, timezone);
  const deleteItem = useDeleteMenuItem(fodCollection, report, retentionEndDate);
  const editItem = {
    label: 'Edit report',
    icon: Pencil,
    onPress: () => router.push(`/fod-reports/${report.id}/edit`),
  };
  const recordedFieldNames = Object.keys(FOD_DETAIL_FIELDS).filter((name) => getFieldValue(report, name));

  return (
    <Screen title="FOD report" actions={<OverflowMenu title={report.item} items={[editItem, deleteItem]} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={report.id} title={report.item}>
          <FodLocationBadge report={report} />
          <Badge {...getFodStatus(report)} />
        </RecordHeading>
        {report.location && (
          <RecordMap
            geometry={report.location}
            title={report.item}
            icon={Bolt}
            tone={getFodStatus(report).tone}
          />
        )}
        <MediaSection entity="fod_report" record={report} recordTitle={report.item} />
        <Section title="Details">
          <Card>
            {recordedFieldNames.map((name) => (
              <DetailRow key={name} label={getLabel(name)} value={formatValue(report, name)} />
            ))}
            {reporterName ? <DetailRow label="Reported by" value={reporterName} /> : null}
          </Card>
        </Section>
        <CustomAnswersSection module="fod" record={report} />
        <TimelineSection entity="fod_report" recordId={report.id} retentionEndDate={retentionEndDate} />
      </ScrollContent>
      {!report.removed && (
        <BottomBar>
          <Button label="Mark removed" icon={Check} onPress={() => markRemoved(report)} />
        </BottomBar>
      )}
    </Screen>
  );
}

export function FodReportScreen(): ReactElement {
  return (
    <RouteRecord collection={fodCollection}>
      {(report, refetch) => <FodReportDetail report={report} onRefresh={refetch} />}
    </RouteRecord>
  );
}
