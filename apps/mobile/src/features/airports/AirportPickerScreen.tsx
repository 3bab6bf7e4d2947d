import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { SignOutButton } from '../accounts/SignOutButton.tsx';
import { AirportList } from './AirportList.tsx';

export function AirportPickerScreen(): ReactElement {
  const { user, activeAirportStore } = useAccount();
  return (
    <Screen title="Choose an airport" variant="tab">
      <ScrollContent>
        <Text color="textSecondary">Signed in as {user.name}.</Text>
        <AirportList onSelect={({ id }) => activeAirportStore.setState({ airportId: id })} />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
