import { ENTITIES } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { capitalizeText } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { getRecordPath, type Collection } from '../../sync/collection.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';

interface DirectoryRecordScreenProps<Item extends BaseRecord> {
  collection: Collection<Item>;
  record: Item;
  children: ReactNode;
}

/** The frame of a contact, property or lease, with its edit and delete menu. */
export function DirectoryRecordScreen<Item extends BaseRecord>({
  collection,
  record,
  children,
}: DirectoryRecordScreenProps<Item>): ReactElement {
  const deleteItem = useDeleteMenuItem(collection, record);
  const noun = ENTITIES[collection.entity].label;
  const editItem = {
    label: `Edit ${noun}`,
    icon: Pencil,
    onPress: () => router.push(`${getRecordPath(collection.entity, record.id)}/edit`),
  };
  return (
    <Screen
      title={capitalizeText(noun)}
      actions={<OverflowMenu title={collection.getTitle(record)} items={[editItem, deleteItem]} />}
    >
      {children}
    </Screen>
  );
}
