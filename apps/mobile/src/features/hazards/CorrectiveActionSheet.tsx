import { actionFieldsSchema, type CorrectiveAction, type Hazard } from '@airfield/domain/hazards/schemas';
import { addDays, toInstant } from '@airfield/domain/time/airportTime';
import { useState, type ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { InstantField } from '../../ui/form/DateFields.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SheetHost } from '../../ui/SheetHost.tsx';
import { useMemberOptions } from '../members/useMemberOptions.tsx';
import { useHazardMutations } from './mutations.ts';

const DEFAULT_DUE_DAY_COUNT = 7;

interface CorrectiveActionSheetProps {
  hazard: Hazard;
  /** Without it, the sheet adds an action. */
  action?: CorrectiveAction;
  onClose: () => void;
}

export function CorrectiveActionSheet({ hazard, action, onClose }: CorrectiveActionSheetProps): ReactElement {
  const clock = useAirportClock();
  const defaultDueAt = toInstant(addDays(useAirportDate(), DEFAULT_DUE_DAY_COUNT), '17:00', clock.timezone);
  const memberOptions = useMemberOptions();
  const { saveAction, removeAction } = useHazardMutations(hazard);
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, recordId, submitWith } = useDraftForm({
    draftKey: `corrective_action:${action?.id ?? hazard.id}`,
    schema: actionFieldsSchema,
    defaultValues: action ?? { description: '', ownerId: '', dueAt: defaultDueAt },
  });

  const footer = (
    <>
      {action && <Button label="Remove" variant="muted" onPress={() => setIsRemoving(true)} />}
      <Button
        label="Save action"
        onPress={submitWith((fields) => saveAction(action?.id ?? recordId, fields), onClose)}
      />
    </>
  );
  return (
    <SheetHost label="Corrective action" onRequestClose={onClose}>
      {action && isRemoving ? (
        <ConfirmSheet
          title={`Remove “${action.description}”?`}
          message="It stays in the hazard’s audit trail."
          confirmLabel="Remove action"
          onConfirm={() => removeAction(action.id)}
          onClose={() => setIsRemoving(false)}
        />
      ) : (
        <Sheet title="Corrective action" onClose={onClose} footer={footer}>
          <TextField control={control} name="description" label="What must be done" multiline />
          <SelectField
            control={control}
            name="ownerId"
            label="Owner"
            placeholder="Choose an owner"
            options={memberOptions}
          />
          <InstantField control={control} name="dueAt" label="Due" clock={clock} />
        </Sheet>
      )}
    </SheetHost>
  );
}
