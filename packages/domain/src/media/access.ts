import { hasPermission, type Permission } from '../members/permissions.ts';
import type { Membership } from '../members/schemas.ts';
import type { Media, MediaEntity } from './schemas.ts';

/** The fields of a record that decide whether its files can be removed. */
export interface MediaLockFields {
  status?: string;
  part139?: boolean;
  notamRequired?: boolean;
}

interface MediaPolicy {
  /** Adds files to a record that the member can read, and removes the member's own. */
  attach: Permission;
  /** Also removes colleagues' files. */
  manage: Permission;
  /** True for a submitted, signed or retained record, whose files are evidence. */
  isLocked?: (record: MediaLockFields) => boolean;
}

const MEDIA_POLICIES: Record<MediaEntity, MediaPolicy> = {
  task: { attach: 'task:update', manage: 'task:write' },
  discrepancy: {
    attach: 'inspection:run',
    manage: 'inspection:manage',
    isLocked: ({ status, part139, notamRequired }) =>
      Boolean(part139 || notamRequired) || (status !== 'new' && status !== 'triaged'),
  },
  inspection: {
    attach: 'inspection:run',
    manage: 'inspection:manage',
    isLocked: ({ status }) => status === 'submitted' || status === 'reviewed',
  },
  work_order: {
    attach: 'work_order:perform',
    manage: 'work_order:write',
    isLocked: ({ status, part139 }) => Boolean(part139) || status === 'in_review' || status === 'closed',
  },
  asset: { attach: 'asset:write', manage: 'asset:write' },
  part: { attach: 'warehouse:write', manage: 'warehouse:write' },
  terminal_map: { attach: 'settings:write', manage: 'settings:write' },
  wildlife_event: { attach: 'safety:report', manage: 'safety:write' },
  hazard: { attach: 'safety:report', manage: 'safety:write', isLocked: () => true },
  fod_report: { attach: 'safety:report', manage: 'safety:write', isLocked: () => true },
  lease: { attach: 'directory:write', manage: 'directory:write' },
  property: { attach: 'directory:write', manage: 'directory:write' },
  species: { attach: 'safety:write', manage: 'safety:write' },
};

export function canAttachMedia(membership: Membership, entity: MediaEntity): boolean {
  return hasPermission(membership, MEDIA_POLICIES[entity].attach);
}

export function canRemoveMedia(
  membership: Membership,
  entity: MediaEntity,
  { createdBy }: Pick<Media, 'createdBy'>,
): boolean {
  const { attach, manage } = MEDIA_POLICIES[entity];
  return hasPermission(membership, createdBy === membership.userId ? attach : manage);
}

export function isMediaLocked(entity: MediaEntity, record: MediaLockFields): boolean {
  return MEDIA_POLICIES[entity].isLocked?.(record) ?? false;
}
