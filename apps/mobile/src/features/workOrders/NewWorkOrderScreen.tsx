import { hasScope } from '@airfield/domain/members/permissions';
import { createListParameterSchema } from '@airfield/domain/records/pagination';
import { prioritySchema } from '@airfield/domain/records/priority';
import { idSchema } from '@airfield/domain/records/schemas';
import { quantitySchema } from '@airfield/domain/warehouse/schemas';
import type { WorkOrderFields } from '@airfield/domain/workOrders/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMembership } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { categoryCollection } from '../categories/queries.ts';
import { WorkOrderForm } from './form/WorkOrderForm.tsx';

/** The route parameters that prefill the form. An invalid one is ignored. */
const prefillSchema = z.object({
  title: z.string().catch(''),
  category: z.string().catch(''),
  priority: prioritySchema.catch('medium'),
  assetIds: createListParameterSchema(idSchema).catch([]),
  part139: z.stringbool().catch(false),
  partId: idSchema.nullable().catch(null),
  partQuantity: z.coerce.number().pipe(quantitySchema).catch(1),
});

export function NewWorkOrderScreen(): ReactElement {
  const membership = useMembership();
  const categories = useActiveRecords(categoryCollection);
  const { partId, partQuantity, ...prefill } = prefillSchema.parse(useLocalSearchParams());
  if (membership.scopes.length === 0)
    return <FallbackScreen title="New work order" state={{ status: 'no_access' }} />;
  if (categories.status !== 'ready') return <FallbackScreen title="New work order" state={categories} />;

  const initialFields: WorkOrderFields = {
    ...prefill,
    scope: hasScope(membership, 'airfield') ? 'airfield' : 'non_airfield',
    category: categories.data.some(({ name }) => name === prefill.category) ? prefill.category : '',
    neededParts: partId ? [{ partId, quantityNeeded: partQuantity, note: '' }] : [],
    description: '',
    mapPoint: null,
    terminalPin: null,
    inspectionId: null,
    dueAt: null,
  };
  // Each prefill has its own draft, so an unrelated draft never replaces the prefilled values.
  return (
    <WorkOrderForm
      draftKey={['work-order:new', prefill.title, ...prefill.assetIds].join(':')}
      initialFields={initialFields}
    />
  );
}
