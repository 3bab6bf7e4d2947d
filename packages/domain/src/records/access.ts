import { hasPermission, hasScope } from '../members/permissions.ts';
import type { Membership, Scope } from '../members/schemas.ts';
import { ENTITIES, type Entity } from './entities.ts';

/** The attributes of a record that decide who may read it. */
export interface Audience {
  entity: Entity;
  scope: Scope | null;
  /** Members who may read the record without the entity's read permission, such as its assignee. */
  ownerIds: readonly (string | null)[];
}

export function isInAudience(membership: Membership, audience: Audience): boolean {
  const { readPermission } = ENTITIES[audience.entity];
  const canReadAll = readPermission !== null && hasPermission(membership, readPermission);
  return (
    hasScope(membership, audience.scope) && (canReadAll || audience.ownerIds.includes(membership.userId))
  );
}
