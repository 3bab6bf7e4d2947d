import { hasPermission } from '@airfield/domain/members/permissions';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import type { MemberContext } from '../../database/context.ts';
import { countRows, isAnyOf } from '../../database/expressions.ts';

export async function countOverduePm({
  database,
  airportId,
  membership,
  now,
  timezone,
}: MemberContext): Promise<number> {
  if (!hasPermission(membership, 'pm:read')) return 0;
  return countRows(
    database
      .selectFrom('pmSchedules')
      .where('airportId', '=', airportId)
      .where(isAnyOf('scope', membership.scopes))
      .where('nextDue', '<', getAirportDate(now, timezone)),
  );
}
