import type { Answer, FormField } from '@airfield/domain/forms/schemas';
import type { MediaFile } from '@airfield/domain/media/schemas';

export interface InputProps {
  field: FormField;
  answer: Answer | null;
  isInvalid: boolean;
  /** `pickedFiles` are new files that `answer` refers to. */
  onChange: (answer: Answer | null, pickedFiles?: MediaFile[]) => void;
}
