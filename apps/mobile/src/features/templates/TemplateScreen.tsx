import { INSPECTION_TYPE_LABELS, type Template } from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { FieldOutline } from '../forms/editor/FieldOutline.tsx';
import { PreviewButton } from '../forms/editor/PreviewButton.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useTemplateSchedules } from '../schedules/queries.ts';
import { ScheduleLinkRow } from '../schedules/ScheduleRows.tsx';
import { templateCollection } from './queries.ts';
import { TemplateMenu } from './TemplateMenu.tsx';

function TemplateDetail({
  template,
  onRefresh,
}: {
  template: Template;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const canWrite = usePermission('template:write');
  const schedules = useTemplateSchedules(template.id);
  return (
    <Screen title="Template" actions={canWrite && <TemplateMenu template={template} schedules={schedules} />}>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={template.id} title={template.name}>
          {template.isArchived && <Badge label="Archived" tone="warning" />}
          <Badge label={INSPECTION_TYPE_LABELS[template.inspectionType]} tone="primary" />
          {template.part139 && <Badge label="Part 139" />}
        </RecordHeading>
        {!template.isArchived && (
          <Card>
            {schedules.map((schedule) => (
              <ScheduleLinkRow key={schedule.id} schedule={schedule} />
            ))}
            <ListRow
              title="Add a schedule"
              titleColor="primary"
              leading={<IconTile icon={Plus} />}
              onPress={() => router.push(`/schedules/new?templateId=${template.id}`)}
            />
          </Card>
        )}
        <FieldOutline fields={template.fields} />
      </ScrollContent>
      <BottomBar>
        <PreviewButton fields={template.fields} />
        {!template.isArchived && (
          <Button
            label="Start inspection"
            onPress={() => router.push(`/inspections/new?templateId=${template.id}`)}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

export function TemplateScreen(): ReactElement {
  return (
    <RouteRecord collection={templateCollection} permission="template:read">
      {(template, refetch) => <TemplateDetail template={template} onRefresh={refetch} />}
    </RouteRecord>
  );
}
