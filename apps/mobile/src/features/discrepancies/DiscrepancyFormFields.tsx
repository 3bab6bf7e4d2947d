import { SEVERITIES } from '@airfield/domain/discrepancies/schemas';
import type { LatLng } from '@airfield/domain/geometry/positions';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import type { FieldProps } from '../../ui/form/useField.ts';
import { PinInput } from '../map/ShapeInput.tsx';

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

type FieldBinding<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'>;

export function DescriptionField<Values extends FieldValues>(props: FieldBinding<Values>): ReactElement {
  return <TextField {...props} label="Description" placeholder="What is wrong, and how large" multiline />;
}

export function SeverityField<Values extends FieldValues>({
  sendsUrgentAlert,
  ...props
}: FieldBinding<Values> & { sendsUrgentAlert: boolean }): ReactElement {
  return (
    <SegmentedField
      {...props}
      label="Severity"
      options={SEVERITY_OPTIONS}
      hint={sendsUrgentAlert ? 'Supervisors and managers are also e-mailed at once.' : undefined}
    />
  );
}

export function PinField({
  pin,
  onChange,
}: {
  pin: LatLng | null;
  onChange: (pin: LatLng | null) => void;
}): ReactElement {
  return (
    <FieldFrame label="Location" isOptional onClear={pin ? () => onChange(null) : undefined}>
      <PinInput label="Location" value={pin} onChange={onChange} />
    </FieldFrame>
  );
}

export function NotamRequiredField<Values extends FieldValues>(props: FieldBinding<Values>): ReactElement {
  return <SwitchField {...props} label="Needs a NOTAM" hint="Air carriers must be told of this condition." />;
}
