import type { ReactElement } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Button } from '../../ui/Button.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

interface TextPromptSheetProps {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  isDestructive?: boolean;
  schema: z.ZodString;
  draftKey: string;
  /** Returns whether the text was saved. */
  onSubmit: (text: string) => boolean;
  onClose: () => void;
}

/** Asks for the one text that an action needs, such as a reason. Closing it keeps the text as a draft. */
export function TextPromptSheet({
  title,
  message,
  label,
  submitLabel,
  isDestructive,
  schema,
  draftKey,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const { control, submitWith } = useDraftForm({
    draftKey,
    schema: z.object({ text: schema }),
    defaultValues: { text: '' },
  });
  const submitButton = (
    <Button
      label={submitLabel}
      variant={isDestructive ? 'dangerFilled' : 'filled'}
      onPress={submitWith(({ text }) => onSubmit(text), onClose)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={submitButton}>
      <Text color="textSecondary" numberOfLines={5}>
        {message}
      </Text>
      <TextField control={control} name="text" label={label} multiline autoFocus />
    </Sheet>
  );
}
