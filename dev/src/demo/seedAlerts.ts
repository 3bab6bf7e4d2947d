import type { DemoContext } from './demoContext.ts';

const UNREAD_PERIOD_MINUTES = 180;

/** Triggers have created the alerts; everyone has read the older ones. */
export async function seedAlerts({ main, setMinutesAgo }: DemoContext): Promise<void> {
  setMinutesAgo(UNREAD_PERIOD_MINUTES);
  for (const client of [main.manager, main.supervisor, main.night, main.maintenance, main.facilities])
    await client.post('alerts/read-all');
}
