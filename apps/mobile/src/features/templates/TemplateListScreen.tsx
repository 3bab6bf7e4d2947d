import { describeSchedule } from '@airfield/domain/schedules/describeSchedule';
import type { Template } from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useTemplateSchedules } from '../schedules/queries.ts';
import { SyncBadgeOrChevron } from '../sync/SyncBadge.tsx';
import { describeTemplate } from './describeTemplate.ts';
import { NoTemplates } from './NoTemplates.tsx';
import { useAllTemplates } from './queries.ts';
import { StarterSheet } from './StarterSheet.tsx';

const TemplateRow = memo(function TemplateRow({ template }: { template: Template }): ReactElement {
  const activeSchedules = useTemplateSchedules(template.id).filter(({ isPaused }) => !isPaused);
  return (
    <ListRow
      title={template.name}
      subtitle={describeTemplate(template)}
      leading={<IconTile icon={ClipboardList} tone={template.isArchived ? 'neutral' : 'primary'} />}
      trailing={<SyncBadgeOrChevron recordId={template.id} />}
      onPress={() => router.push(`/templates/${template.id}`)}
    >
      {activeSchedules.length > 0 && (
        <Row wrap>
          {activeSchedules.map((schedule) => (
            <Badge key={schedule.id} icon={CalendarClock} label={describeSchedule(schedule)} />
          ))}
        </Row>
      )}
    </ListRow>
  );
});

export function TemplateListScreen(): ReactElement {
  const canWrite = usePermission('template:write');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Screen
      title="Templates"
      actions={
        canWrite && <IconButton icon={Plus} label="New template" onPress={() => setIsChoosing(true)} />
      }
    >
      <RecordList
        state={useAllTemplates()}
        renderRow={(template) => <TemplateRow template={template} />}
        getSectionTitle={(template) => (template.isArchived ? 'Archived' : '')}
        empty={<NoTemplates />}
      />
      {isChoosing && <StarterSheet openRoute={router.push} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}
