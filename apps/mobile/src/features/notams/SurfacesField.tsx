import { getDesignator } from '@airfield/domain/assets/locationSign';
import type { NotamFields } from '@airfield/domain/notams/schemas';
import { difference, union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { MultiAssetInput } from '../assets/AssetInputs.tsx';
import { useRunways } from '../assets/useRunways.ts';

/** An asset picker, with a chip for each runway that selects all of its parts. */
export function SurfacesField(props: FieldProps<NotamFields>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<NotamFields, string[]>(props);
  const runways = useRunways();
  return (
    <FieldFrame {...frameProps}>
      <Column gap="sm">
        {runways.length > 0 && (
          <Row wrap>
            {runways.map(({ name, assetIds }) => {
              const isSelected = assetIds.some((id) => value.includes(id));
              return (
                <Chip
                  key={name}
                  role="checkbox"
                  label={getDesignator(name) || name}
                  accessibilityLabel={name}
                  isSelected={isSelected}
                  onPress={() => setValue(isSelected ? difference(value, assetIds) : union(value, assetIds))}
                />
              );
            })}
          </Row>
        )}
        <MultiAssetInput label={props.label} value={value} onChange={setValue} isInvalid={isInvalid} />
      </Column>
    </FieldFrame>
  );
}
