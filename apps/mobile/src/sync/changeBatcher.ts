import type { ChangeEvent } from '@airfield/domain/realtime/events';
import type { Entity } from '@airfield/domain/records/entities';
import type { Account } from './account.ts';
import { refreshDerivedQueries, refreshEntity } from './recordCache.ts';

/** Long enough to collect the events of one transaction. */
const BATCH_DELAY_MS = 10;
/** More events of one entity than this within BURST_WINDOW_MS are a burst. */
const MAX_INDIVIDUAL_EVENT_COUNT = 4;
const BURST_WINDOW_MS = 1000;
const BURST_DELAY_MS = 1500;

interface Batch {
  /** Null when the whole entity must be fetched again. */
  ids: Set<string> | null;
  timer: ReturnType<typeof setTimeout>;
}

export interface ChangeBatcher {
  addEvent: (event: ChangeEvent) => void;
  stop: () => void;
}

/** Applies change events to the cache: one request for each changed record, or one refetch for a burst. */
export function createChangeBatcher(
  { queryClient, cacheUpdater }: Account,
  airportId: string,
): ChangeBatcher {
  const batches = new Map<Entity, Batch>();
  const recentEventTimes = new Map<Entity, number[]>();

  async function applyBatch(entity: Entity): Promise<void> {
    const ids = batches.get(entity)?.ids;
    batches.delete(entity);
    if (!ids) return refreshEntity(queryClient, entity);

    try {
      await Promise.all([...ids].map((id) => cacheUpdater.updateRecord(airportId, entity, id)));
      await refreshDerivedQueries(queryClient, entity);
    } catch {
      // The queries retry by themselves, and stay invalidated if the server remains unreachable.
      await refreshEntity(queryClient, entity);
    }
  }

  function detectBurst(entity: Entity): boolean {
    const nowMs = Date.now();
    const eventTimes = [
      ...(recentEventTimes.get(entity) ?? []).slice(-MAX_INDIVIDUAL_EVENT_COUNT),
      nowMs,
    ].filter((timeMs) => nowMs - timeMs < BURST_WINDOW_MS);
    recentEventTimes.set(entity, eventTimes);
    return eventTimes.length > MAX_INDIVIDUAL_EVENT_COUNT;
  }

  return {
    addEvent({ entity, id }) {
      const isBurst = detectBurst(entity);
      const batch = batches.get(entity) ?? {
        ids: new Set<string>(),
        timer: setTimeout(() => void applyBatch(entity), isBurst ? BURST_DELAY_MS : BATCH_DELAY_MS),
      };
      if (isBurst || id === null) batch.ids = null;
      else batch.ids?.add(id);
      batches.set(entity, batch);
    },
    stop() {
      for (const batch of batches.values()) clearTimeout(batch.timer);
    },
  };
}
