import { getDesignator } from '@airfield/domain/assets/locationSign';
import type { NotamFields } from '@airfield/domain/notams/schemas';
import { difference, intersection, union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { Row } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/theme.ts';
import { MultiAssetInput } from '../assets/AssetInputs.tsx';
import { useRunways } from '../assets/useRunways.ts';

/** A chip for each runway, which selects all of its parts, and a picker for the other assets. */
export function SurfacesField(props: FieldProps<NotamFields>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<NotamFields, string[]>(props);
  const runways = useRunways();
  const selectedRunwayIds = intersection(
    value,
    runways.flatMap((runway) => runway.assetIds),
  );

  return (
    <FieldFrame {...frameProps}>
      {runways.length > 0 && (
        <Row wrap style={{ rowGap: SPACING.sm }}>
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
      <MultiAssetInput
        label={props.label}
        placeholder="Add a taxiway or other asset"
        value={difference(value, selectedRunwayIds)}
        onChange={(otherIds) => setValue(union(selectedRunwayIds, otherIds))}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
