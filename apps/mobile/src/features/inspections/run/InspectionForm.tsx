import {
  countAnswers,
  findMissingAnswers,
  getCompletionRatio,
  getQuestions,
} from '@airfield/domain/forms/answers';
import type { FormField } from '@airfield/domain/forms/schemas';
import { splitIntoSections } from '@airfield/domain/forms/sections';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { BottomBar } from '../../../ui/BottomBar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { FormContent } from '../../../ui/form/FormContent.tsx';
import { goBack } from '../../../ui/navigation.ts';
import { Screen, Toolbar } from '../../../ui/Screen.tsx';
import { TabStrip } from '../../../ui/TabStrip.tsx';
import { useStableArray } from '../../../ui/useStableArray.ts';
import { AssetRow } from '../../assets/AssetRow.tsx';
import { useAssetLookup } from '../../assets/catalog.ts';
import { AnswerFilesContext } from '../../forms/answerFiles.ts';
import { useRecordFiles } from '../../media/queries.ts';
import { SyncFailureNotice } from '../../sync/SyncFailureNotice.tsx';
import { Completion } from '../Completion.tsx';
import { InspectionMenu } from '../InspectionMenu.tsx';
import { useInspectionMutations } from '../mutations.ts';
import { Question } from './Question.tsx';
import { useAutosave } from './useAutosave.ts';

interface InspectionFormProps {
  inspection: Inspection;
  /** True once the server has moved the answers from a scheduled inspection to this one. */
  isReplacement: boolean;
}

/** Answers an inspection one section at a time. */
export function InspectionForm({ inspection, isReplacement }: InspectionFormProps): ReactElement {
  const { fields, answers } = inspection;
  const { submitInspection } = useInspectionMutations();
  const { changeAnswer, flushAnswers } = useAutosave(inspection);
  const files = useStableArray(useRecordFiles(inspection));
  const asset = useAssetLookup()(inspection.assetId);
  const sections = splitIntoSections(fields);
  const missingMessages = findMissingAnswers(fields, answers);
  const findSectionIndex = (key: string | undefined): number =>
    Math.max(
      0,
      sections.findIndex(({ questions }) => questions.some((question) => question.key === key)),
    );
  const [sectionIndex, setSectionIndex] = useState(() =>
    countAnswers(fields, answers) === 0
      ? 0
      : findSectionIndex(fields.find(({ key }) => key in missingMessages)?.key),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<{ fieldKey: string; count: number } | null>(null);
  // Invalid input is not saved, so leaving its section would lose it.
  const invalidKeysRef = useRef(new Set<string>());
  const registerInvalidKey = useCallback((fieldKey: string) => {
    invalidKeysRef.current.add(fieldKey);
    return () => void invalidKeysRef.current.delete(fieldKey);
  }, []);

  function findInvalidField(): FormField | undefined {
    return fields.find(({ key }) => invalidKeysRef.current.has(key));
  }

  function showField({ key }: FormField): void {
    setSectionIndex(findSectionIndex(key));
    setScrollRequest({ fieldKey: key, count: (scrollRequest?.count ?? 0) + 1 });
  }

  function showSection(index: number): void {
    flushAnswers();
    const invalidField = findInvalidField();
    if (invalidField) return showField(invalidField);
    setSectionIndex(index);
    setScrollRequest(null);
  }

  function submitAnswers(): void {
    const errors = findMissingAnswers(fields, flushAnswers());
    const errorField = findInvalidField() ?? fields.find(({ key }) => key in errors);
    setWasSubmitted(true);
    if (errorField) showField(errorField);
    else if (submitInspection(inspection)) goBack();
  }

  const isCorrected = wasSubmitted && Object.keys(missingMessages).length === 0;
  const tabs = sections.map(({ title, questions }, index) => ({
    value: String(index),
    label: `${title ?? 'General'} ${countAnswers(questions, answers)}/${questions.length}`,
  }));

  return (
    <Screen title={inspection.name} variant="form" actions={<InspectionMenu inspection={inspection} />}>
      <Toolbar>
        <Completion
          title={`${countAnswers(fields, answers)} of ${getQuestions(fields).length} answered · Saved as you go`}
          titleVariant="caption"
          ratio={getCompletionRatio(fields, answers)}
        />
        <SyncFailureNotice recordId={inspection.id} />
      </Toolbar>
      {tabs.length > 1 && (
        <TabStrip
          options={tabs}
          value={String(sectionIndex)}
          onChange={(value) => showSection(Number(value))}
        />
      )}
      <FormContent key={sectionIndex}>
        {isReplacement && (
          <Banner
            icon={Info}
            tone="primary"
            title="Kept as an unscheduled inspection"
            message="A colleague started the scheduled one first, or it was removed. Your answers are all here."
          />
        )}
        {asset && (
          <Card>
            <AssetRow asset={asset} />
          </Card>
        )}
        <AnswerFilesContext value={files}>
          <Card>
            {sections[sectionIndex]?.questions.map((field) => (
              <Question
                key={field.key}
                inspectionId={inspection.id}
                field={field}
                savedAnswer={answers[field.key] ?? null}
                missingMessage={wasSubmitted ? missingMessages[field.key] : undefined}
                scrollRequestCount={field.key === scrollRequest?.fieldKey ? scrollRequest.count : 0}
                onChange={changeAnswer}
                onInvalid={registerInvalidKey}
              />
            ))}
          </Card>
        </AnswerFilesContext>
      </FormContent>
      <BottomBar>
        {sectionIndex > 0 && (
          <Button label="Previous" variant="muted" onPress={() => showSection(sectionIndex - 1)} />
        )}
        {sectionIndex < sections.length - 1 && !isCorrected ? (
          <Button label="Next section" onPress={() => showSection(sectionIndex + 1)} />
        ) : (
          <Button label="Submit inspection" onPress={submitAnswers} />
        )}
      </BottomBar>
    </Screen>
  );
}
