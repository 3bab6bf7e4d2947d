import { suggestCategory, suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { discrepancyFieldsSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { workOrderFieldsSchema } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Badge } from '../../ui/Badge.tsx';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Row } from '../../ui/layout.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { goBack } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCategoryNames } from '../categories/queries.ts';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDiscrepancyMutations } from './mutations.ts';
import { discrepancyCollection } from './queries.ts';

const conversionFormSchema = workOrderFieldsSchema
  .pick({
    scope: true,
    title: true,
    category: true,
    priority: true,
    dueAt: true,
    description: true,
  })
  .extend({ notamRequired: discrepancyFieldsSchema.shape.notamRequired });

function ConversionForm({ discrepancy }: { discrepancy: Discrepancy }): ReactElement {
  const clock = useAirportClock();
  const { scopes } = useMembership();
  const categoryNames = useCategoryNames();
  const { convertDiscrepancy } = useDiscrepancyMutations(discrepancy);
  const { control, recordId, discardDraft, submitWith } = useDraftForm({
    draftKey: `convert:${discrepancy.id}`,
    schema: conversionFormSchema,
    defaultValues: {
      scope: scopes.includes('airfield') ? 'airfield' : 'non_airfield',
      title: suggestTitle(discrepancy),
      category: suggestCategory(discrepancy, categoryNames) ?? '',
      priority: discrepancy.severity,
      dueAt: null,
      description: '',
      notamRequired: discrepancy.notamRequired,
    },
  });

  return (
    <FormScreen
      title="New work order"
      submitLabel="Submit for approval"
      onSubmit={submitWith((fields) => convertDiscrepancy(recordId, fields), goBack)}
      onDiscardDraft={discardDraft}
    >
      <Row wrap>
        <LocationBadge locationName={discrepancy.locationName} />
        {discrepancy.part139 && <Badge label="Part 139" />}
        <Text variant="caption">Filled in from the finding</Text>
      </Row>
      <SegmentedField
        control={control}
        name="scope"
        label="Scope"
        options={toOptions(SCOPE_LABELS).filter(({ value }) => scopes.includes(value))}
      />
      <TextField control={control} name="title" label="Title" />
      <SelectField
        control={control}
        name="category"
        label="Category"
        placeholder="Choose a category"
        options={categoryNames.map((name) => ({ value: name, label: name }))}
      />
      <SegmentedField
        control={control}
        name="priority"
        label="Priority"
        options={toOptions(PRIORITY_LABELS)}
      />
      <SwitchField
        control={control}
        name="notamRequired"
        label="Needs a NOTAM"
        hint="Air carriers must be told of this condition."
      />
      <InstantField control={control} name="dueAt" label="Due" isOptional clock={clock} />
      <TextField control={control} name="description" label="Description" isOptional multiline />
    </FormScreen>
  );
}

export function ConvertDiscrepancyScreen(): ReactElement {
  return (
    <RouteRecord collection={discrepancyCollection} permission="inspection:manage">
      {(discrepancy) => <ConversionForm discrepancy={discrepancy} />}
    </RouteRecord>
  );
}
