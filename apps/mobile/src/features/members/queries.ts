import type { Member } from '@airfield/domain/members/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';

export const memberCollection: Collection<Member> = {
  entity: 'member',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (member) => member.name,
};

/** Returns a lookup of members' names, which gives undefined for null and until the members have loaded. */
export function useMemberNames(): (userId: string | null | undefined) => string | undefined {
  const { data: members } = useActiveQuery(memberCollection);
  return (userId) => members?.find((member) => member.id === userId)?.name;
}
