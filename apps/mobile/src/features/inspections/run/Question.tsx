import { findInvalidAnswers, isAnswered } from '@airfield/domain/forms/answers';
import type { Answer, FormField } from '@airfield/domain/forms/schemas';
import type { MediaFile } from '@airfield/domain/media/schemas';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useRecord } from '../../../sync/useRecord.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { DiscrepancyRow } from '../../discrepancies/DiscrepancyRow.tsx';
import { AnswerField } from '../../forms/AnswerField.tsx';
import { isUnsatisfactory } from '../../forms/conditions.ts';
import { inspectionCollection } from '../queries.ts';
import { useInspectionDiscrepancies } from '../useInspectionDiscrepancies.ts';
import type { ChangeAnswer } from './useAutosave.ts';

type DiscrepancySource = { inspectionId: string; fieldKey: string };

function openDiscrepancyForm(source: DiscrepancySource): void {
  router.push({ pathname: '/discrepancies/new', params: source });
}

function QuestionDiscrepancies(source: DiscrepancySource): ReactElement {
  const { data: inspection = { id: source.inspectionId, discrepancyIds: [] } } = useRecord(
    inspectionCollection,
    source.inspectionId,
  );
  const discrepancies = useInspectionDiscrepancies(inspection).discrepancies.filter(
    ({ fieldKey }) => fieldKey === source.fieldKey,
  );
  return (
    <>
      {discrepancies.length > 0 && (
        <Card>
          {discrepancies.map((discrepancy) => (
            <DiscrepancyRow key={discrepancy.id} discrepancy={discrepancy} />
          ))}
        </Card>
      )}
      <ButtonRow>
        <Button
          label={discrepancies.length > 0 ? 'Report another' : 'Report a discrepancy'}
          icon={Flag}
          variant={discrepancies.length > 0 ? 'muted' : 'danger'}
          onPress={() => openDiscrepancyForm(source)}
        />
      </ButtonRow>
    </>
  );
}

function findInputError(field: FormField, input: Answer | null): string | undefined {
  return findInvalidAnswers([field], { [field.key]: input })[field.key];
}

/** Blank or invalid input is saved as no answer, so that an earlier value is not submitted in its place. */
function toSavedAnswer(field: FormField, input: Answer | null): Answer | null {
  return isAnswered(input) && !findInputError(field, input) ? input : null;
}

interface QuestionProps {
  inspectionId: string;
  field: FormField;
  savedAnswer: Answer | null;
  /** Shown while the question has no answer. */
  missingMessage: string | undefined;
  /** Each new value above 0 scrolls the question into view. */
  scrollRequestCount: number;
  onChange: ChangeAnswer;
  /** Called when the input becomes invalid. It returns the function to call when that ends. */
  onInvalid: (fieldKey: string) => () => void;
}

/** Holds its own input, so that typing renders no other question. */
export const Question = memo(function Question({
  inspectionId,
  field,
  savedAnswer,
  missingMessage,
  scrollRequestCount,
  onChange,
  onInvalid,
}: QuestionProps): ReactElement {
  const focusRef = useRef<{ focus: () => void }>(null);
  const [input, setInput] = useState(savedAnswer);
  const [previousSavedAnswer, setPreviousSavedAnswer] = useState(savedAnswer);
  if (savedAnswer !== previousSavedAnswer) {
    setPreviousSavedAnswer(savedAnswer);
    if (toSavedAnswer(field, input) !== savedAnswer) setInput(savedAnswer);
  }
  const source = { inspectionId, fieldKey: field.key };
  const inputError = findInputError(field, input);

  useEffect(() => (inputError ? onInvalid(field.key) : undefined), [inputError, field.key, onInvalid]);

  useEffect(() => {
    if (scrollRequestCount === 0) return;
    // A section that has just been mounted can be scrolled from the next frame on.
    const frameId = requestAnimationFrame(() => focusRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [scrollRequestCount]);

  function changeInput(newInput: Answer | null, pickedFiles?: MediaFile[]): void {
    setInput(newInput);
    onChange(field, toSavedAnswer(field, newInput), pickedFiles);
    if (isUnsatisfactory(field, newInput) && !isUnsatisfactory(field, input)) openDiscrepancyForm(source);
  }

  return (
    <Column gap="md" padding="md">
      <AnswerField
        field={field}
        answer={input}
        onChange={changeInput}
        errorMessage={isAnswered(input) ? inputError : missingMessage}
        focusRef={focusRef}
      />
      {isUnsatisfactory(field, input) && <QuestionDiscrepancies {...source} />}
    </Column>
  );
});
