import { hasScope } from '@airfield/domain/members/permissions';
import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { WorkOrderFields } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useMembership } from '../../../sync/airportContext.ts';
import { SegmentedField } from '../../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../../ui/form/SelectField.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import type { FieldProps } from '../../../ui/form/useField.ts';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { useCategoryNames } from '../../categories/queries.ts';

type BasicValues = Pick<WorkOrderFields, 'scope' | 'title' | 'category' | 'priority'>;

/** The fields that every work order form starts with. */
export function WorkOrderBasicFields<Values extends BasicValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactElement {
  const membership = useMembership();
  const categoryNames = useCategoryNames();
  return (
    <>
      <SegmentedField
        control={control}
        name={'scope' as FieldPath<Values>}
        label="Scope"
        options={toOptions(SCOPE_LABELS).filter(({ value }) => hasScope(membership, value))}
      />
      <TextField
        control={control}
        name={'title' as FieldPath<Values>}
        label="Title"
        placeholder="What needs doing"
      />
      <SelectField
        control={control}
        name={'category' as FieldPath<Values>}
        label="Category"
        placeholder="Choose a category"
        options={categoryNames.map((name) => ({ value: name, label: name }))}
      />
      <SegmentedField
        control={control}
        name={'priority' as FieldPath<Values>}
        label="Priority"
        options={toOptions(PRIORITY_LABELS)}
      />
    </>
  );
}
