import { ENTITIES } from '@airfield/domain/records/entities';
import { isRetained } from '@airfield/domain/records/retention';
import { reasonSchema, type BaseRecord } from '@airfield/domain/records/schemas';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { formatDate } from '@airfield/domain/time/format';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useAirportClock } from '../../sync/airportContext.ts';
import type { Collection } from '../../sync/collection.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { goBack } from '../../ui/navigation.ts';
import type { MenuItem } from '../../ui/OverflowMenu.tsx';
import { TextPromptSheet } from './TextPromptSheet.tsx';

/** Returns the menu item that deletes a record, or voids it with a reason while it is under retention. */
export function useDeleteMenuItem<Item extends BaseRecord>(
  collection: Collection<Item>,
  record: Item,
  retentionEndDate: string | null = null,
): MenuItem {
  const { now, timezone } = useAirportClock();
  const { deleteRecord } = useRecordMutations(collection);
  const noun = ENTITIES[collection.entity].label;
  const title = collection.getTitle(record);

  function deleteAndLeave(reason?: string): boolean {
    const isQueued = deleteRecord(record, reason);
    if (isQueued) goBack();
    return isQueued;
  }

  if (retentionEndDate && isRetained(retentionEndDate, getAirportDate(now, timezone))) {
    return {
      label: `Void ${noun}`,
      icon: Ban,
      isDestructive: true,
      renderSheet: (closeMenu) => (
        <TextPromptSheet
          title={`Void “${title}”?`}
          message={`This record must be kept until ${formatDate(retentionEndDate, timezone)}. Voiding removes it from every list and count. It stays in the audit trail and the records export.`}
          label="Reason"
          submitLabel="Void"
          isDestructive
          schema={reasonSchema}
          draftKey={`void:${record.id}`}
          onSubmit={deleteAndLeave}
          onClose={closeMenu}
        />
      ),
    };
  }
  return {
    label: `Delete ${noun}`,
    icon: Trash,
    isDestructive: true,
    renderSheet: (closeMenu) => (
      <ConfirmSheet
        title={`Delete “${title}”?`}
        message="It is removed for everyone, with its comments and files. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={deleteAndLeave}
        onClose={closeMenu}
      />
    ),
  };
}
