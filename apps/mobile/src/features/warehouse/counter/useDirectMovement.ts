import type { StockCountInput, WorkOrderMovementInput } from '@airfield/domain/warehouse/movementSchemas';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, isRetryableError } from '../../../api/errors.ts';
import { useServices } from '../../../platform/services.ts';
import { useAccount } from '../../../sync/accountContext.ts';
import { useAirport } from '../../../sync/airportContext.ts';
import { refreshDerivedQueries } from '../../../sync/recordCache.ts';
import { showToast } from '../../../ui/toast.ts';

const UNCONFIRMED_MESSAGE = 'The server did not confirm this. Try again; it is never recorded twice.';

interface MovementRequest {
  endpoint: 'issue_part' | 'count_part' | 'write_off_part';
  body: WorkOrderMovementInput | StockCountInput;
  confirmation: string;
}

export interface DirectMovement {
  sendMovement: (request: MovementRequest) => void;
  isBusy: boolean;
  /** True after a failure that leaves it unknown whether the server recorded the movement. */
  isUnconfirmed: boolean;
  errorMessage?: string;
}

/** Sends a movement that depends on the current stock, and so cannot wait in the queue. */
export function useDirectMovement(onDone: () => void): DirectMovement {
  const { createId, playSuccessHaptic } = useServices();
  const { api, cacheUpdater, queryClient } = useAccount();
  const airport = useAirport();
  // Repeating a request reuses its Idempotency-Key, so a lost response never moves stock twice.
  const [keysByRequest] = useState(() => new Map<string, string>());

  async function postMovement({ endpoint, body, confirmation }: MovementRequest): Promise<void> {
    const requestText = JSON.stringify([endpoint, body]);
    const key = keysByRequest.get(requestText) ?? createId();
    keysByRequest.set(requestText, key);

    const part = await api.request<Part>({
      method: 'POST',
      path: `/airports/${airport.id}/inventory/${endpoint}`,
      body,
      headers: { 'idempotency-key': key },
    });
    await cacheUpdater.updateRecord(airport.id, 'part', part.id, part);
    void refreshDerivedQueries(queryClient, 'part');
    playSuccessHaptic();
    showToast({ tone: 'success', title: confirmation, body: part.name });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: postMovement,
    networkMode: 'always',
    gcTime: 0,
  });
  const isUnconfirmed = error !== null && isRetryableError(error);
  const refusalMessage = error ? getErrorMessage(error) : undefined;
  return {
    sendMovement: (request) => mutate(request, { onSuccess: onDone }),
    isBusy: isPending,
    isUnconfirmed,
    errorMessage: isUnconfirmed ? UNCONFIRMED_MESSAGE : refusalMessage,
  };
}
