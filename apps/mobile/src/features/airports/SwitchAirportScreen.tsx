import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { goBack } from '../../ui/navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { showToast } from '../../ui/toast.ts';
import { AirportList } from './AirportList.tsx';

export function SwitchAirportScreen(): ReactElement {
  const { api, activeAirportStore } = useAccount();
  const activeAirport = useAirport();

  async function switchAirport({ id }: MemberAirport): Promise<void> {
    if (id === activeAirport.id) return goBack();
    try {
      // A switch clears the cache, so first prove that the other airport's data can load.
      await api.request({ path: `/airports/${id}/summary` });
    } catch {
      return showToast({
        tone: 'warning',
        title: 'Switching needs a connection',
        body: `You stay at ${activeAirport.name}, so its records remain available offline.`,
      });
    }
    router.dismissTo('/');
    activeAirportStore.setState({ airportId: id });
  }

  return (
    <Screen title="Switch airport">
      <ScrollContent>
        <AirportList activeAirportId={activeAirport.id} onSelect={(airport) => void switchAirport(airport)} />
      </ScrollContent>
    </Screen>
  );
}
