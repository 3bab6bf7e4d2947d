import type { BaseRecord } from '@airfield/domain/records/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../platform/services.ts';
import { readStoredValue, writeStoredValue } from '../platform/storage.ts';
import { useAccount } from './accountContext.ts';
import { mergeFields } from './fields.ts';
import { tryToStore } from './tryToStore.ts';

interface Draft<Values, Item> {
  values: Values;
  recordId: string;
  baseRecord: Item;
}

interface DraftFormOptions<Values, Item> {
  /** Unique for each form and record, such as `task:new`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Values>;
  /** The record that the form edits. */
  record?: Item;
}

export interface DraftForm<Values extends FieldValues, Item> extends UseFormReturn<Values, unknown, Values> {
  /** The edited record's id, or the id for a new record. It stays the same for the life of the draft. */
  recordId: string;
  /** The record as it was when editing began. Pass this one to `updateRecord`, so that conflicts are detected. */
  baseRecord: Item | undefined;
  /** Set while the form shows a draft from an earlier visit. */
  discardDraft?: () => void;
  /** Returns a press handler that validates and calls `save`, then removes the draft if `save` returns true. */
  submitWith: (save: (values: Values) => boolean, onSaved?: () => void) => () => void;
}

/**
 * A form that keeps its values when the user leaves or the app is killed. Opened with the route parameter
 * `mutationId`, it starts from that rejected mutation's input.
 */
export function useDraftForm<Values extends FieldValues, Item extends BaseRecord = never>({
  draftKey,
  schema,
  defaultValues,
  record,
}: DraftFormOptions<Values, Item>): DraftForm<Values, Item> {
  const { createId } = useServices();
  const { durableStorage, mutationQueue, activeAirportStore } = useAccount();
  const { mutationId } = useLocalSearchParams<{ mutationId?: string }>();
  const storageKey = ['draft', activeAirportStore.getState().airportId, draftKey, mutationId].join('|');

  function createDraft(): Draft<Values, Item | undefined> {
    const mutation = mutationQueue.store.getState().mutations.find(({ id }) => id === mutationId);
    return {
      values: mergeFields(defaultValues, mutation?.body ?? {}) as Values,
      recordId: record?.id ?? mutation?.recordId ?? createId(),
      baseRecord: record,
    };
  }

  const [storedDraft] = useState(() =>
    readStoredValue<Draft<Values, Item | undefined>>(durableStorage, storageKey),
  );
  const [draft, setDraft] = useState(() => storedDraft ?? createDraft());
  const { recordId, baseRecord } = draft;
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft.values } as DefaultValues<Values>,
  });
  // A second tap can arrive before the screen closes.
  const isSavedRef = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!isSavedRef.current)
            tryToStore(() => writeStoredValue(durableStorage, storageKey, { values, recordId, baseRecord }));
        },
      }),
    [form, durableStorage, storageKey, recordId, baseRecord],
  );

  function discardDraft(): void {
    const newDraft = createDraft();
    setDraft(newDraft);
    form.reset(newDraft.values);
    durableStorage.removeItem(storageKey);
  }

  const submitWith: DraftForm<Values, Item>['submitWith'] = (save, onSaved) => () =>
    void form.handleSubmit((values) => {
      if (isSavedRef.current || !save(values)) return;
      isSavedRef.current = true;
      durableStorage.removeItem(storageKey);
      if (mutationId) mutationQueue.discardMutation(mutationId);
      onSaved?.();
    })();

  return {
    ...form,
    recordId,
    baseRecord,
    discardDraft: draft === storedDraft ? discardDraft : undefined,
    submitWith,
  };
}
