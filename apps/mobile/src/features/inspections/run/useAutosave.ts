import { listAnswerMediaIds, mergeAnswers } from '@airfield/domain/forms/answers';
import type { Answer, AnswerChanges, Answers, FormField } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { MediaFile } from '@airfield/domain/media/schemas';
import { difference } from 'es-toolkit/array';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { readStoredValue, writeStoredValue } from '../../../platform/storage.ts';
import { useAccount } from '../../../sync/accountContext.ts';
import { useEnqueueUploads, useRemoveMedia } from '../../media/mutations.ts';
import { useRecordFiles } from '../../media/queries.ts';
import { useInspectionMutations } from '../mutations.ts';

const TYPING_DEBOUNCE_MS = 700;

export type ChangeAnswer = (field: FormField, answer: Answer | null, pickedFiles?: MediaFile[]) => void;

interface Autosave {
  /** Keeps its identity, so that memoized fields do not render again. */
  changeAnswer: ChangeAnswer;
  /** Enqueues what was just typed, and returns every answer. */
  flushAnswers: () => Answers;
}

/** Enqueues each answer as it is given. Typing is debounced, and kept in a draft until it is enqueued. */
export function useAutosave(inspection: Inspection): Autosave {
  const { durableStorage } = useAccount();
  const { saveAnswers } = useInspectionMutations();
  const enqueueUploads = useEnqueueUploads();
  const removeMedia = useRemoveMedia();
  const files = useRecordFiles(inspection);
  const [storageKey] = useState(`draft|answers|${inspection.id}`);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const readDraft = (): AnswerChanges => readStoredValue<AnswerChanges>(durableStorage, storageKey) ?? {};

  function flushAnswers(): Answers {
    clearTimeout(timerRef.current);
    const answers = mergeAnswers(inspection.answers, readDraft());
    if (saveAnswers(inspection, answers)) durableStorage.removeItem(storageKey);
    return answers;
  }

  const changeAnswer: ChangeAnswer = (field, answer, pickedFiles) => {
    writeStoredValue(durableStorage, storageKey, { ...readDraft(), [field.key]: answer });
    if (field.type === 'text' || field.type === 'number') {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => latestRef.current.flushAnswers(), TYPING_DEBOUNCE_MS);
      return;
    }

    flushAnswers();
    const target = { entity: 'inspection', recordId: inspection.id, recordTitle: inspection.name } as const;
    const removedIds = difference(
      listAnswerMediaIds(field, inspection.answers[field.key]),
      listAnswerMediaIds(field, answer),
    );
    for (const file of files.filter(({ id }) => removedIds.includes(id))) removeMedia(target, file);
    if (pickedFiles) enqueueUploads(target, pickedFiles);
  };

  const latestRef = useRef<Autosave>({ changeAnswer, flushAnswers });
  useLayoutEffect(() => {
    latestRef.current = { changeAnswer, flushAnswers };
  });

  // A draft outlives the screen only if the app was killed.
  useEffect(() => {
    const flushDraft = (): void => void latestRef.current.flushAnswers();
    flushDraft();
    return flushDraft;
  }, []);

  return {
    changeAnswer: useCallback((...parameters) => latestRef.current.changeAnswer(...parameters), []),
    flushAnswers,
  };
}
