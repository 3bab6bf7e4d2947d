import {
  acknowledgementInputSchema,
  READINESS_CODES,
  type ReadinessItem,
} from '@airfield/domain/readiness/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Button } from '../../ui/Button.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { GUIDANCE_BY_CODE } from './guidance.ts';
import { useAcknowledgeItems } from './mutations.ts';

const formSchema = z.object({ text: acknowledgementInputSchema.shape.note });

export interface AcknowledgeSheetProps {
  item: ReadinessItem;
  /** The other open items of the same code, which may share the note. */
  similarItems: ReadinessItem[];
  onClose: () => void;
}

export function AcknowledgeSheet({ item, similarItems, onClose }: AcknowledgeSheetProps): ReactElement {
  const acknowledgeItems = useAcknowledgeItems();
  const [includesSimilar, setIncludesSimilar] = useState(false);
  const { control, submitWith } = useDraftForm({
    draftKey: `acknowledge:${item.id}`,
    schema: formSchema,
    defaultValues: { text: '' },
  });
  const saveNote = submitWith(
    ({ text }) => acknowledgeItems(includesSimilar ? [item, ...similarItems] : [item], text),
    onClose,
  );

  return (
    <Sheet
      title={READINESS_CODES[item.code].title}
      onClose={onClose}
      footer={<Button label="Save note" onPress={saveNote} />}
    >
      <Text color="textSecondary" numberOfLines={5}>
        {item.detail}
      </Text>
      <TextField
        control={control}
        name="text"
        label="Note for the inspector"
        placeholder={GUIDANCE_BY_CODE[item.code].notePlaceholder ?? 'Why this cannot be fixed'}
        hint="A saved note cannot be changed."
        multiline
        autoFocus
      />
      {similarItems.length > 0 && (
        <SwitchRow
          label={`Also for ${formatCount(similarItems.length, 'similar item')}`}
          value={includesSimilar}
          onChange={setIncludesSimilar}
        />
      )}
    </Sheet>
  );
}
