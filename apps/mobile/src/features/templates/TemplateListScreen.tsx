import type { Template } from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SyncBadgeOrChevron } from '../sync/SyncBadge.tsx';
import { describeTemplate } from './describeTemplate.ts';
import { NoTemplates } from './NoTemplates.tsx';
import { useAllTemplates } from './queries.ts';
import { StarterSheet } from './StarterSheet.tsx';

const TemplateRow = memo(function TemplateRow({ template }: { template: Template }): ReactElement {
  return (
    <ListRow
      title={template.name}
      subtitle={describeTemplate(template)}
      leading={<IconTile icon={ClipboardList} tone={template.isArchived ? 'neutral' : 'primary'} />}
      trailing={<SyncBadgeOrChevron recordId={template.id} />}
      onPress={() => router.push(`/templates/${template.id}`)}
    />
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
      {isChoosing && <StarterSheet onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}
