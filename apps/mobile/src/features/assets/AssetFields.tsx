import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { AssetInput, MultiAssetInput } from './AssetInputs.tsx';

type AssetFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  initialLayerName?: string;
  placeholder?: string;
};

export function AssetField<Values extends FieldValues>({
  initialLayerName,
  placeholder,
  ...props
}: AssetFieldProps<Values>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string | null>(props);
  return (
    <FieldFrame {...frameProps} onClear={value ? () => setValue(null) : undefined}>
      <AssetInput
        label={props.label}
        initialLayerName={initialLayerName}
        placeholder={placeholder}
        value={value}
        onChange={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}

export function MultiAssetField<Values extends FieldValues>({
  initialLayerName,
  placeholder,
  ...props
}: AssetFieldProps<Values>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string[]>(props);
  return (
    <FieldFrame {...frameProps}>
      <MultiAssetInput
        label={props.label}
        initialLayerName={initialLayerName}
        placeholder={placeholder}
        value={value}
        onChange={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
