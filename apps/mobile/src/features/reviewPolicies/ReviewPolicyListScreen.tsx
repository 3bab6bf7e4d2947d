import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import type { ReviewPolicy } from '@airfield/domain/reviewPolicies/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { router } from 'expo-router';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { reviewPolicyCollection } from './queries.ts';
import { StepRow } from './StepRow.tsx';

function renderPolicy({ id, scope, roles }: ReviewPolicy): ReactElement {
  return (
    <>
      <ListRow
        title={`${SCOPE_LABELS[scope]} work orders`}
        subtitle={formatCount(roles.length, 'signature')}
        onPress={() => router.push(`/review-policies/${id}/edit`)}
      />
      {roles.map((role, index) => (
        <StepRow key={index} role={role} index={index} stepCount={roles.length} />
      ))}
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
              Finished work is signed in this order. A manager can sign any step, and one person signs at most
              one.
            </Text>
          }
          renderRow={renderPolicy}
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
