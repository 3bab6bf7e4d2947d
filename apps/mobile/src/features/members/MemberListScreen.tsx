import { ROLE_LABELS, ROLES, SCOPE_LABELS, SCOPES, type Member } from '@airfield/domain/members/schemas';
import { matchesSearch } from '@airfield/domain/text/search';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, useState, type ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { memberCollection } from './queries.ts';

const MemberRow = memo(function MemberRow({ member }: { member: Member }): ReactElement {
  const limitedScopes = member.scopes.length < SCOPES.length ? member.scopes : [];
  return (
    <ListRow
      title={member.name}

      leading={<Avatar name={member.name} />}
      onPress={() => router.push(`/members/${member.id}`)}
    >
      <Text variant="caption" numberOfLines={1}>
        {member.email}
      </Text>
      {(member.isInvited || limitedScopes.length > 0) && (
        <Row wrap>
          {member.isInvited && <Badge label="Invited" tone="warning" />}
          {limitedScopes.map((scope) => (
            <Badge key={scope} label={`${SCOPE_LABELS[scope]} only`} />
          ))}
        </Row>
      )}
    </ListRow>
  );
});

export function MemberListScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const members = mapLoadState(useActiveRecords(memberCollection), (allMembers) =>
    sortBy(
      allMembers.filter((member) => matchesSearch(search, member.name, member.email)),
      [(member) => (member.isActive ? ROLES.indexOf(member.role) : ROLES.length), 'name'],
    ),
  );

  return (
    <PermissionGuard title="Members" permission="settings:write">
      <Screen
        title="Members"
        actions={
          <IconButton icon={UserPlus} label="Invite a member" onPress={() => router.push('/members/new')} />
        }
      >
        <Toolbar>
          <SearchField label="Search members" value={search} onChange={setSearch} />
        </Toolbar>
        <RecordList
          state={members}
          renderRow={(member) => <MemberRow member={member} />}
          getSectionTitle={(member) => (member.isActive ? ROLE_LABELS[member.role] : 'Deactivated')}
          empty={<NoMatches filterLabels={[`“${search}”`]} onClear={() => setSearch('')} />}
        />
      </Screen>
    </PermissionGuard>
  );
}
