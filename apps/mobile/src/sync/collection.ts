import type { Permission } from '@airfield/domain/members/permissions';
import { ENTITIES, type Entity } from '@airfield/domain/records/entities';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { QueryParameters } from '../api/sendRequest.ts';
import type { Fields } from './queuedMutation.ts';

export interface FieldDescription {
  label: string;
  /** Without a format, text, numbers and booleans are shown as they are. A record maps enum values to labels. */
  format?:
    | 'member'
    | 'date'
    | 'dateTime'
    | 'money'
    | Record<string, string>
    | ((value: string, record: Fields) => string);
}

/** The records that load whole and stay on the phone. `query` and `includes` select the same records. */
interface ActiveSet<Item> {
  query: QueryParameters;
  includes(record: Item): boolean;
}

/** Tells the cache, the queue and the Sync screen how to treat one entity. */
export interface Collection<Item extends BaseRecord = BaseRecord> {
  entity: Entity;
  /** The permission of the entity's list route. */
  permission: Permission;
  /** Null for an entity that is only read page by page. */
  activeSet: ActiveSet<Item> | null;
  getTitle(record: Item): string;
  /** Names the values that users enter, for the conflict sheet and the Sync screen. */
  fields?: Record<string, FieldDescription>;
  /** True when the routes `/<path>/new` and `/<path>/[id]/edit` exist, so a rejected change can be edited. */
  hasForm?: boolean;
}

/** The active set of a catalogue. */
export const ALL_RECORDS: ActiveSet<BaseRecord> = { query: {}, includes: () => true };

export function selectByStatus<Status extends string>(statuses: Status[]): ActiveSet<{ status: Status }> {
  return { query: { status: statuses }, includes: (record) => statuses.includes(record.status) };
}

/** Returns a record's route in the app, which is also its API path under the airport. */
export function getRecordPath(entity: Entity, id: string): string {
  return `${getCollectionPath(entity)}/${id}`;
}

export function getCollectionPath(entity: Entity): string {
  return `/${ENTITIES[entity].path}`;
}
