import type { Permission } from '@airfield/domain/members/permissions';
import { ENTITIES } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { capitalizeText } from '@airfield/domain/text/format';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import type { Collection } from '../../sync/collection.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';

interface RouteRecordProps<Item extends BaseRecord> {
  collection: Collection<Item>;
  /** What the screen needs beyond reading the record. */
  permission?: Permission;
  children: (record: Item, refetch: () => Promise<unknown>) => ReactElement;
}

/** Loads the record of the route's `id`, and shows the loading, offline, no access and not found screens. */
export function RouteRecord<Item extends BaseRecord>({
  collection,
  permission = 'airport:read',
  children,
}: RouteRecordProps<Item>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useRecord(collection, id);
  const isPermitted = usePermission(permission);
  const title = capitalizeText(ENTITIES[collection.entity].label);

  if (!isPermitted) return <FallbackScreen title={title} state={{ status: 'no_access' }} />;
  if (state.status !== 'ready') return <FallbackScreen title={title} state={state} />;
  return <Fragment key={id}>{children(state.data, state.refetch)}</Fragment>;
}
