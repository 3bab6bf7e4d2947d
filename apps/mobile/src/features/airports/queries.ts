import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from '../../sync/account.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { fetchAllPages } from '../../sync/fetchRecords.ts';
import { AIRPORTS_KEY } from '../../sync/liveUpdates.ts';
import type { QueuedMutation } from '../../sync/queuedMutation.ts';
import { toLoadState } from '../../sync/toLoadState.ts';
import type { LoadState } from '../../ui/loadState.ts';

/** Changes whenever the user's access to the airport does. */
export function getAccessKey({ id, role, scopes }: MemberAirport): string {
  return [id, role, ...scopes].join();
}

/** Also drops the cached records of each airport where the user's role or scopes have changed. */
async function fetchAirports({ api, queryClient }: Account): Promise<MemberAirport[]> {
  const airports = await fetchAllPages<MemberAirport>(api, '/airports');
  const accessKeys = airports.map(getAccessKey);
  for (const previousAirport of queryClient.getQueryData<MemberAirport[]>(AIRPORTS_KEY) ?? []) {
    if (!accessKeys.includes(getAccessKey(previousAirport)))
      queryClient.removeQueries({ queryKey: [previousAirport.id] });
  }
  return airports;
}

function applyQueuedEdits(airport: MemberAirport, edits: QueuedMutation[]): MemberAirport {
  return edits
    .filter(({ airportId }) => airportId === airport.id)
    .reduce((editedAirport, { body }) => ({ ...editedAirport, ...body }), airport);
}

export function useAirports(): LoadState<MemberAirport[]> {
  const account = useAccount();
  const query = useQuery({
    queryKey: AIRPORTS_KEY,
    queryFn: () => fetchAirports(account),
    meta: { entities: ['airport'] },
  });
  const queuedEdits = useStore(
    account.mutationQueue.store,
    useShallow(({ mutations }) =>
      mutations.filter(({ entity, status }) => entity === 'airport' && status === 'pending'),
    ),
  );
  const airports = useMemo(
    () => query.data?.map((airport) => applyQueuedEdits(airport, queuedEdits)),
    [query.data, queuedEdits],
  );
  return toLoadState(query, airports);
}

/** The field role belongs to the separate field app. */
export function isUsableAirport(airport: MemberAirport): boolean {
  return airport.role !== 'field';
}
