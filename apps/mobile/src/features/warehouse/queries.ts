import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import type { StockMovement } from '@airfield/domain/warehouse/movementSchemas';
import { getUsableQuantity, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { toLoadState } from '../../sync/toLoadState.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

export const partCollection: Collection<Part> = {
  entity: 'part',
  permission: 'warehouse:write',
  activeSet: ALL_RECORDS,
  getTitle: (part) => part.name,
  hasForm: true,
  fields: {
    name: { label: 'Name' },
    sku: { label: 'Part number' },
    unit: { label: 'Unit' },
    scope: { label: 'Used for', format: SCOPE_LABELS },
    binId: { label: 'Bin' },
    minQuantity: { label: 'Minimum stock' },
    unitCostCents: { label: 'Unit cost', format: 'money' },
    serialized: { label: 'Track serial numbers' },
    quantity: { label: 'Quantity' },
    lotNumber: { label: 'Lot number' },
    expiresOn: { label: 'Expiry date', format: 'date' },
  },
};

export const binCollection: Collection<Bin> = {
  entity: 'bin',
  permission: 'warehouse:write',
  activeSet: ALL_RECORDS,
  getTitle: (bin) => `Bin ${bin.name}`,
  hasForm: true,
  fields: { name: { label: 'Name' }, x: { label: 'Bins from the left' }, y: { label: 'Rows from the top' } },
};

/** Returns a lookup of captions such as "bin A3". */
export function useBinLabels(): (binId: string | null) => string | undefined {
  const { data: bins } = useActiveRecords(binCollection);
  return (binId) => {
    const bin = bins?.find((candidate) => candidate.id === binId);
    return bin && `bin ${bin.name}`;
  };
}

/** Returns a formatter of captions such as "6 usable · bin A3". */
export function useStockCaptions(): (part: Part) => string {
  const today = useAirportDate();
  const getBinLabel = useBinLabels();
  return (part) =>
    joinDetails(`${formatNumber(getUsableQuantity(part, today))} usable`, getBinLabel(part.binId));
}

/** Returns the parts in name order. */
export function useParts(): LoadState<Part[]> {
  const state = useActiveRecords(partCollection);
  const parts = useMemo(() => sortBy(state.data ?? [], [(part) => part.name.toLowerCase()]), [state.data]);
  return mapLoadState(state, () => parts);
}

export function useLowStockParts(): LoadState<Part[]> {
  const today = useAirportDate();
  return mapLoadState(useParts(), (parts) => parts.filter((part) => isLowStock(part, today)));
}

/** Returns a part's ledger page by page, newest first. */
export function useMovements(partId: string): LoadState<StockMovement[]> {
  const { api } = useAccount();
  const airport = useAirport();
  const isUnsent = useOptimisticChanges('part').some(
    ({ recordId, type }) => recordId === partId && type === 'create',
  );
  const query = useInfiniteQuery({
    queryKey: [airport.id, 'part', 'view', 'movements', partId],
    queryFn: ({ pageParam }) =>
      api.request<Page<StockMovement>>({
        path: `/airports/${airport.id}/parts/${partId}/movements`,
        query: { cursor: pageParam },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !isUnsent,
  });

  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return {
    ...toLoadState(query, isUnsent ? [] : query.data?.pages.flatMap((page) => page.items)),
    nextPage: query.hasNextPage ? { load: loadNextPage, hasFailed: query.isFetchNextPageError } : undefined,
  };
}
