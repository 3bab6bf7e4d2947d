import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import type { ShapeEditorProps } from './ShapeEditor.tsx';
import { ShapeInput } from './ShapeInput.tsx';

export function ShapeField<Values extends FieldValues>({
  types,
  layerNames,
  ...props
}: FieldProps<Values> & Pick<ShapeEditorProps, 'types' | 'layerNames'>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, Geometry | null>(props);
  return (
    <FieldFrame {...frameProps} onClear={value ? () => setValue(null) : undefined}>
      <ShapeInput
        label={props.label}
        types={types}
        layerNames={layerNames}
        value={value}
        onChange={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
