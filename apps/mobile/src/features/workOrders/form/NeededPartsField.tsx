import type { Scope } from '@airfield/domain/members/schemas';
import { isPartInScope } from '@airfield/domain/warehouse/rules';
import { MAX_QUANTITY, type Part } from '@airfield/domain/warehouse/schemas';
import { MAX_PART_NOTE_LENGTH, type NeededPart } from '@airfield/domain/workOrders/costSchemas';
import { without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { AddRow } from '../../../ui/AddRow.tsx';
import { Card } from '../../../ui/Card.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../../ui/form/useField.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Stepper } from '../../../ui/Stepper.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { TextInput } from '../../../ui/TextInput.tsx';
import { PartPickerSheet } from '../../warehouse/PartPickerSheet.tsx';
import { partCollection, useStockCaptions } from '../../warehouse/queries.ts';

interface NeededPartRowProps {
  neededPart: NeededPart;
  part: Part | undefined;
  onChange: (neededPart: NeededPart) => void;
  onRemove: () => void;
}

function NeededPartRow({ neededPart, part, onChange, onRemove }: NeededPartRowProps): ReactElement {
  const getStockCaption = useStockCaptions();
  const [hasNoteInput, setHasNoteInput] = useState(Boolean(neededPart.note));
  const name = part?.name ?? 'Unavailable part';
  const stepper = (
    <Stepper
      label={`quantity of ${name}`}
      value={neededPart.quantityNeeded}
      min={1}
      max={MAX_QUANTITY}
      onChange={(quantityNeeded) => onChange({ ...neededPart, quantityNeeded })}
    />
  );
  return (
    <>
      <ListRow title={name} subtitle={part && getStockCaption(part)} trailing={stepper} />
      <Row gap="xxl" justify="space-between" padding="lg" style={{ paddingTop: 0 }}>
        {hasNoteInput ? (
          <Column fill>
            <TextInput
              aria-label={`Note for ${name}`}
              placeholder="Note"
              maxLength={MAX_PART_NOTE_LENGTH}
              value={neededPart.note}
              onChangeText={(note) => onChange({ ...neededPart, note })}
            />
          </Column>
        ) : (
          <TextButton
            label="Add note"
            accessibilityLabel={`Add a note for ${name}`}
            onPress={() => setHasNoteInput(true)}
          />
        )}
        <TextButton label="Remove" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
      </Row>
    </>
  );
}

type NeededPartsValues = { scope: Scope; neededParts: NeededPart[] };

/** Offers the parts of the form's `scope`. */
export function NeededPartsField<Values extends NeededPartsValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactElement {
  const {
    value: neededParts,
    setValue,
    frameProps,
  } = useField<Values, NeededPart[]>({
    control,
    name: 'neededParts' as FieldPath<Values>,
    label: 'Parts needed',
    isOptional: true,
  });
  const scope = useWatch({ control, compute: (values: Values) => values.scope });
  const { data: parts = [] } = useActiveRecords(partCollection);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <Card>
        {neededParts.map((neededPart) => (
          <NeededPartRow
            key={neededPart.partId}
            neededPart={neededPart}
            part={parts.find(({ id }) => id === neededPart.partId)}
            onChange={(changedPart) =>
              setValue(neededParts.map((other) => (other === neededPart ? changedPart : other)))
            }
            onRemove={() => setValue(without(neededParts, neededPart))}
          />
        ))}
        <AddRow label="Add part" onPress={() => setIsPicking(true)} />
      </Card>
      {isPicking && (
        <PartPickerSheet
          isOffered={(part) =>
            isPartInScope(part, scope) && neededParts.every(({ partId }) => partId !== part.id)
          }
          onSelect={(partId) => setValue([...neededParts, { partId, quantityNeeded: 1, note: '' }])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
