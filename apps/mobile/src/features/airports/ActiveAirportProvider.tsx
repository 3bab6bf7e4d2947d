import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../sync/accountContext.ts';
import { AirportContext } from '../../sync/airportContext.ts';
import { AirportPickerScreen } from './AirportPickerScreen.tsx';
import { getAccessKey, isUsableAirport, useAirports } from './queries.ts';

/** Renders its children for the active airport, or the airport picker while there is none. */
export function ActiveAirportProvider({ children }: { children: ReactNode }): ReactElement {
  const { activeAirportStore, queryClient } = useAccount();
  const activeAirportId = useStore(activeAirportStore, (state) => state.airportId);
  const { data: airports } = useAirports();
  const airport = airports?.filter(isUsableAirport).find(({ id }) => id === activeAirportId);

  // Runs after the previous airport's screens have unmounted, so none of them can load its records again.
  useEffect(() => {
    for (const { id } of airports ?? []) {
      if (id !== activeAirportId) queryClient.removeQueries({ queryKey: [id] });
    }
  }, [queryClient, airports, activeAirportId]);

  if (!airport) return <AirportPickerScreen />;
  return (
    <AirportContext key={getAccessKey(airport)} value={airport}>
      {children}
    </AirportContext>
  );
}
