import type { Schedule } from '@airfield/domain/schedules/schemas';
import type { Template } from '@airfield/domain/templates/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { useScheduleMutations } from '../schedules/mutations.ts';
import { templateCollection } from './queries.ts';

export function TemplateMenu({
  template,
  schedules,
}: {
  template: Template;
  schedules: Schedule[];
}): ReactElement {
  const { updateRecord } = useRecordMutations(templateCollection);
  const { setSchedulePaused } = useScheduleMutations();
  const activeSchedules = schedules.filter(({ isPaused }) => !isPaused);

  function archiveTemplate(): void {
    for (const schedule of activeSchedules) setSchedulePaused(schedule, true);
    updateRecord(
      template,
      { isArchived: true },
      { confirmation: 'Template archived', dependencyIds: activeSchedules.map(({ id }) => id) },
    );
  }

  const pauseNotice =
    activeSchedules.length > 0 ? `This pauses its ${formatCount(activeSchedules.length, 'schedule')}. ` : '';
  const renderArchiveSheet = (closeMenu: () => void): ReactElement => (
    <ConfirmSheet
      title={`Archive “${template.name}”?`}
      message={`${pauseNotice}It is no longer offered for new inspections. Past inspections stay, and you can restore it.`}
      confirmLabel="Archive"
      onConfirm={archiveTemplate}
      onClose={closeMenu}
    />
  );

  return (
    <OverflowMenu
      title={template.name}
      items={[
        {
          label: 'Edit template',
          icon: Pencil,
          onPress: () => router.push(`/templates/${template.id}/edit`),
        },
        {
          label: 'Duplicate template',
          icon: Copy,
          onPress: () => router.push(`/templates/new?sourceId=${template.id}`),
        },
        template.isArchived
          ? {
              label: 'Restore template',
              icon: ArchiveRestore,
              onPress: () =>
                updateRecord(template, { isArchived: false }, { confirmation: 'Template restored' }),
            }
          : {
              label: 'Archive template',
              icon: Archive,
              isDestructive: true,
              renderSheet: renderArchiveSheet,
            },
      ]}
    />
  );
}
