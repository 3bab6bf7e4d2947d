import type { Entity } from '@airfield/domain/records/entities';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { QueryParameters } from '../api/sendRequest.ts';
import type { LoadState } from '../ui/loadState.ts';
import { useAccount } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import { toLoadState } from './toLoadState.ts';

export interface AirportView {
  /** Relative to the airport. */
  path: string;
  query?: QueryParameters;
  /** A change to any of these refetches the view. */
  entities: [Entity, ...Entity[]];
  isEnabled?: boolean;
}

export function getViewKey(airportId: string, { entities, path, query = {} }: AirportView): QueryKey {
  return [airportId, entities[0], 'view', path, query];
}

/** Returns a response that the server computes, such as counts or a report. It is cached and kept live. */
export function useAirportView<Data>(view: AirportView): LoadState<Data> {
  const { api } = useAccount();
  const airport = useAirport();
  const query = useQuery({
    queryKey: getViewKey(airport.id, view),
    queryFn: () => api.request<Data>({ path: `/airports/${airport.id}${view.path}`, query: view.query }),
    enabled: view.isEnabled ?? true,
    meta: { entities: view.entities },
  });
  return toLoadState(query, query.data);
}
