import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Row } from '../../ui/layout.tsx';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import { Text } from '../../ui/Text.tsx';
import { useMemberNames } from './queries.ts';

/** Who did something, and when. */
export function Byline({ userId, instant }: { userId: string | null; instant: string | null }): ReactElement {
  const name = useMemberNames()(userId);
  const clock = useAirportClock();
  return (
    <Row>
      {name ? <Avatar name={name} size={24} /> : null}
      <Text variant="caption">
        {joinDetails(name, instant && preventWrapping(formatDayAndTime(instant, clock)))}
      </Text>
    </Row>
  );
}
