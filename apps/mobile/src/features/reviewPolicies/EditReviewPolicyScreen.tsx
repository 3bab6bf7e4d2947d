import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { hasEnoughSigners } from '@airfield/domain/reviewPolicies/rules';
import {
  MAX_REVIEW_STEP_COUNT,
  reviewPolicyFieldsSchema,
  reviewRoleSchema,
  type ReviewPolicy,
  type ReviewRole,
} from '@airfield/domain/reviewPolicies/schemas';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { AddRow } from '../../ui/AddRow.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { goBack } from '../../ui/navigation.ts';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { memberCollection } from '../members/queries.ts';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { reviewPolicyCollection } from './queries.ts';
import { StepRow } from './StepRow.tsx';

const ROLE_OPTIONS = reviewRoleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

function ReviewPolicyForm({ policy }: { policy: ReviewPolicy }): ReactElement {
  const { data: members } = useActiveRecords(memberCollection);
  const { updateRecord } = useRecordMutations(reviewPolicyCollection);
  const [isAddingStep, setIsAddingStep] = useState(false);
  const {
    control,
    baseRecord = policy,
    discardDraft,
    submitWith,
    setValue,
  } = useDraftForm({
    draftKey: `review-policy:${policy.id}`,
    schema: reviewPolicyFieldsSchema,
    defaultValues: policy,
    record: policy,
  });
  const roles = useWatch({ control, name: 'roles' });

  function renderStep(role: ReviewRole, index: number): ReactElement {
    const otherRoles = roles.filter((_, otherIndex) => otherIndex !== index);
    const moveStepUp = (): void =>
      setValue('roles', [...otherRoles.slice(0, index - 1), role, ...otherRoles.slice(index - 1)]);
    const buttons = (
      <Row gap="xxs" style={{ marginRight: -SPACING.md }}>
        {index > 0 && <IconButton icon={ArrowUp} label={`Move step ${index + 1} up`} onPress={moveStepUp} />}
        <IconButton
          icon={Trash}
          label={`Remove step ${index + 1}`}
          color="danger"
          isDisabled={roles.length === 1}
          onPress={() => setValue('roles', otherRoles)}
        />
      </Row>
    );
    return <StepRow key={index} role={role} index={index} stepCount={roles.length} trailing={buttons} />;
  }

  return (
    <FormScreen
      title={reviewPolicyCollection.getTitle(policy)}
      submitLabel="Save steps"
      onSubmit={submitWith(
        (fields) => updateRecord(baseRecord, fields, { confirmation: 'Review steps saved' }),
        goBack,
      )}
      onDiscardDraft={discardDraft}
    >
      <Card>
        {roles.map(renderStep)}
        {roles.length < MAX_REVIEW_STEP_COUNT && (
          <AddRow label="Add step" onPress={() => setIsAddingStep(true)} />
        )}
      </Card>
      {members && !hasEnoughSigners({ ...policy, roles }, members) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="Too few members can sign these steps, so work orders could not close. One person signs at most one step."
        />
      )}
      <Text variant="caption">Work orders that are in review or closed keep the steps they have.</Text>
      {isAddingStep && (
        <OptionSheet
          title="Who signs this step?"
          options={ROLE_OPTIONS}
          onSelect={(role) => setValue('roles', [...roles, role])}
          onClose={() => setIsAddingStep(false)}
        />
      )}
    </FormScreen>
  );
}

export function EditReviewPolicyScreen(): ReactElement {
  return (
    <RouteRecord collection={reviewPolicyCollection} permission="settings:write">
      {(policy) => <ReviewPolicyForm policy={policy} />}
    </RouteRecord>
  );
}
