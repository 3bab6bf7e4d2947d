import { suggestCategory, suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { discrepancyFieldsSchema, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { workOrderFieldsSchema } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Card } from '../../ui/Card.tsx';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { FormScreen } from '../../ui/form/FormScreen.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { goBack } from '../../ui/navigation.ts';
import { useCategoryNames } from '../categories/queries.ts';
import { WorkOrderBasicFields } from '../workOrders/form/WorkOrderBasicFields.tsx';
import { NotamRequiredField } from './DiscrepancyFormFields.tsx';
import { DiscrepancyRow } from './DiscrepancyRow.tsx';
import { useDiscrepancyMutations } from './mutations.ts';
import { UnresolvedRouteDiscrepancy } from './UnresolvedRouteDiscrepancy.tsx';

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
      <Card>
        <DiscrepancyRow discrepancy={discrepancy} isPressable={false} />
      </Card>
      <WorkOrderBasicFields control={control} />
      <NotamRequiredField control={control} name="notamRequired" />
      <InstantField control={control} name="dueAt" label="Due" isOptional clock={clock} />
      <TextField control={control} name="description" label="Description" isOptional multiline />
    </FormScreen>
  );
}

export function ConvertDiscrepancyScreen(): ReactElement {
  return (
    <UnresolvedRouteDiscrepancy title="New work order">
      {(discrepancy) => <ConversionForm discrepancy={discrepancy} />}
    </UnresolvedRouteDiscrepancy>
  );
}
