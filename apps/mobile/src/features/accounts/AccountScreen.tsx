import type { Preferences } from '@airfield/domain/accounts/schemas';
import { ROLE_LABELS, SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useMembership } from '../../sync/airportContext.ts';
import { toLoadState } from '../../sync/toLoadState.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Card } from '../../ui/Card.tsx';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import type { Option } from '../../ui/OptionSheet.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { showToast } from '../../ui/toast.ts';

const PREFERENCES_KEY = ['preferences'];

const EMAIL_OPTIONS: Option<Preferences['emailPreference']>[] = [
  {
    value: 'urgent',
    label: 'Urgent alerts',
    description: 'High findings, strikes, runway debris and urgent work',
  },
  { value: 'all', label: 'Every alert', description: 'Everything that reaches your Inbox' },
  { value: 'none', label: 'No e-mail', description: 'You see alerts only when you open the app' },
];

function EmailPreference(): ReactElement {
  const { api, queryClient } = useAccount();
  const query = useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.request<Preferences>({ path: '/preferences' }),
  });
  const update = useMutation({
    mutationFn: (body: Preferences) =>
      api.request<Preferences>({ method: 'PATCH', path: '/preferences', body }),
    networkMode: 'always',
    gcTime: 0,
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
    onError: (error) =>
      showToast({ tone: 'danger', title: 'Your choice was not saved', body: getErrorMessage(error) }),
  });

  const state = toLoadState(query, query.data);
  if (state.status !== 'ready') return <LoadFallback state={state} />;
  const { emailPreference } = update.isPending ? update.variables : state.data;
  return (
    <ChoiceList
      role="radio"
      options={EMAIL_OPTIONS}
      checkedValues={[emailPreference]}
      onPress={(value) => update.mutate({ emailPreference: value })}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { user, api } = useAccount();
  const { role, scopes } = useMembership();
  return (
    <Screen title="Your account">
      <ScrollContent>
        <Card>
          <ListRow title={user.name} subtitle={user.email} leading={<Avatar name={user.name} size={48} />} />
          <DetailRow label="Role" value={ROLE_LABELS[role]} />
          <DetailRow
            label="Work orders"
            value={scopes.map((scope) => SCOPE_LABELS[scope]).join(', ') || 'None'}
          />
          <DetailRow label="Server" value={api.serverUrl} />
        </Card>
        <Section title="E-mail me">
          <EmailPreference />
        </Section>
        <Section title="Security">
          <Card>
            <ListRow
              title="Change password"
              leading={<IconTile icon={KeyRound} tone="neutral" />}
              onPress={() => router.push('/account/password')}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
