import type { BaseRecord } from '@airfield/domain/records/schemas';
import { useState, type ReactElement } from 'react';
import type { Collection } from '../../sync/collection.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useDeleteMenuItem } from './useDeleteMenuItem.tsx';

/** Deletes a record that has a form and no detail screen, after asking. */
export function DeleteButton<Item extends BaseRecord>({
  collection,
  record,
}: {
  collection: Collection<Item>;
  record: Item;
}): ReactElement {
  const { label, icon, renderSheet } = useDeleteMenuItem(collection, record);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <ButtonRow>
      <Button label={label} icon={icon} variant="danger" onPress={() => setIsAsking(true)} />
      {isAsking && renderSheet?.(() => setIsAsking(false))}
    </ButtonRow>
  );
}
