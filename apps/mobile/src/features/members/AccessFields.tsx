import {
  ROLE_LABELS,
  ROLES,
  SCOPE_LABELS,
  SCOPES,
  type Role,
  type Scope,
} from '@airfield/domain/members/schemas';
import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  manager: 'Everything, with settings and cost',
  supervisor: 'Reviews, approves and signs off',
  maintenance: 'Work orders and the warehouse',
  field: 'Works in the separate field app',
};

const SCOPE_DESCRIPTIONS: Record<Scope, string> = {
  airfield: 'Pavement, lighting and signs',
  non_airfield: 'Terminals, buildings and landside',
};

export function RoleField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, frameProps } = useField<Values, Role>(props);
  const options = ROLES.map((role) => ({
    value: role,
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
  }));
  return (
    <FieldFrame {...frameProps}>
      <ChoiceList role="radio" options={options} checkedValues={[value]} onPress={setValue} />
    </FieldFrame>
  );
}

export function ScopesField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, frameProps } = useField<Values, Scope[]>(props);
  const options = SCOPES.map((scope) => ({
    value: scope,
    label: SCOPE_LABELS[scope],
    description: SCOPE_DESCRIPTIONS[scope],
  }));
  return (
    <FieldFrame {...frameProps}>
      <ChoiceList
        role="checkbox"
        options={options}
        checkedValues={value}
        onPress={(scope) => setValue(xor(value, [scope]).sort())}
      />
    </FieldFrame>
  );
}
