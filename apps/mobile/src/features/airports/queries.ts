import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { useQuery } from '@tanstack/react-query';
import type { Account } from '../../sync/account.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { fetchAllPages } from '../../sync/fetchRecords.ts';
import { AIRPORTS_KEY } from '../../sync/liveUpdates.ts';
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

export function useAirports(): LoadState<MemberAirport[]> {
  const account = useAccount();
  const query = useQuery({ queryKey: AIRPORTS_KEY, queryFn: () => fetchAirports(account) });
  return toLoadState(query, query.data);
}

/** The field role belongs to the separate field app. */
export function isUsableAirport(airport: MemberAirport): boolean {
  return airport.role !== 'field';
}
