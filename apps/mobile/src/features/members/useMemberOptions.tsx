import { hasScope } from '@airfield/domain/members/permissions';
import { ROLE_LABELS, type Scope } from '@airfield/domain/members/schemas';
import { sortBy } from 'es-toolkit/array';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import type { Option } from '../../ui/OptionSheet.tsx';
import { memberCollection } from './queries.ts';

/** Returns the active members who can be given work of `scope`, by name. */
export function useMemberOptions(scope: Scope | null = null): Option<string>[] {
  const { data: members = [] } = useActiveQuery(memberCollection);
  return sortBy(members, ['name'])
    .filter((member) => member.isActive && hasScope(member, scope))
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: ROLE_LABELS[role],
      leading: <Avatar name={name} />,
    }));
}
