import { CLOSE_CODES } from '@airfield/domain/realtime/events';
import { isInAudience } from '@airfield/domain/records/access';
import type { ChangeNotification } from '../database/changeNotifications.ts';
import type { Database } from '../database/tables.ts';
import { findAlertEvent } from '../features/alerts/queries.ts';
import { sendEvent, type Subscriptions } from './subscriptions.ts';

export async function broadcastChange(
  database: Database,
  subscriptions: Subscriptions,
  { airportId, entity, id, audiences }: ChangeNotification,
): Promise<void> {
  const recipients = [...subscriptions].filter(
    ([, subscription]) =>
      subscription.airportId === airportId &&
      audiences.some((audience) => isInAudience(subscription.membership, audience)),
  );

  for (const [socket, { membership }] of recipients) {
    sendEvent(socket, { type: 'change', entity, id });
    // The subscription's role and scopes are outdated; the client reconnects under the new ones.
    if (entity === 'member' && id === membership.userId) socket.close(CLOSE_CODES.membershipChanged);
  }

  if (entity !== 'alert' || id === null || recipients.length === 0) return;
  const alertEvent = await findAlertEvent(database, airportId, id);
  if (alertEvent) for (const [socket] of recipients) sendEvent(socket, alertEvent);
}
