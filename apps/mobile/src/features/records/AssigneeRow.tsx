import { formatDay, formatTime } from '@airfield/domain/time/format';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useMemberNames } from '../members/queries.ts';

interface AssigneeRowProps {
  assigneeId: string | null;
  dueAt: string | null;
  /** A control at the end of the row. */
  action?: ReactElement | false;
}

/** Who has a task or a work order, and when it is due, as a row of a Card. */
export function AssigneeRow({ assigneeId, dueAt, action }: AssigneeRowProps): ReactElement {
  const clock = useAirportClock();
  const name = useMemberNames()(assigneeId);
  return (
    <ListRow
      title={name ?? 'Unassigned'}
      subtitle={dueAt ? `Due ${formatDay(dueAt, clock)} ${formatTime(dueAt, clock.timezone)}` : 'No due date'}
      leading={name ? <Avatar name={name} /> : <IconTile icon={UserRound} tone="neutral" isRound />}
      trailing={action}
    />
  );
}
