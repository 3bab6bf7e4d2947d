import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import type { ReviewPolicy } from '@airfield/domain/reviewPolicies/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { reviewPolicyCollection } from './queries.ts';
import { StepRow } from './StepRow.tsx';

function PolicySummary({ policy }: { policy: ReviewPolicy }): ReactElement {
  const { id, scope, roles } = policy;
  const colors = useColors();
  return (
    <>
      <ListRow
        title={`${SCOPE_LABELS[scope]} work orders`}
        subtitle={formatCount(roles.length, 'signature')}
        trailing={<Icon icon={Pencil} size={24} color="primary" />}
        onPress={() => router.push(`/review-policies/${id}/edit`)}
      />
      <Column style={{ borderTopWidth: 1, borderColor: colors.border }}>
        {roles.map((role, index) => (
          <StepRow key={index} role={role} index={index} stepCount={roles.length} />
        ))}
      </Column>
    </>
  );
}

export function ReviewPolicyListScreen(): ReactElement {
  const policies = useActiveRecords(reviewPolicyCollection);
  return (
    <PermissionGuard title="Review steps" permission="settings:write">
      <Screen title="Review steps">
        <RecordList
          state={policies}
          header={
            <Text color="textSecondary">
              Finished work is signed in this order. A manager can sign any step, but nobody signs twice.
            </Text>
          }
          renderRow={(policy) => <PolicySummary policy={policy} />}
          hasSeparateCards
          empty={
            <EmptyState
              icon={SignatureIcon}
              title="No work order access"
              message="You can set the steps of each scope of work that you have access to."
            />
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
