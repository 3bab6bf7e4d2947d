import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { TextField } from '../../ui/form/TextField.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';

interface TextPromptSheetProps {
  title: string;
  message: string;
  label: string;
  initialText?: string;
  /** Common texts, each entered with one tap. They are offered while the field is empty. */
  suggestions?: string[];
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
  initialText = '',
  suggestions,
  submitLabel,
  isDestructive,
  schema,
  draftKey,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const { control, setValue, submitWith } = useDraftForm({
    draftKey,
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText },
  });
  const isEmpty = useWatch({ control, name: 'text' }) === '';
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
      <TextField control={control} name="text" label={label} multiline autoFocus={!suggestions} />
      {suggestions && isEmpty && (
        <Row wrap style={{ rowGap: SPACING.md }}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('text', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
