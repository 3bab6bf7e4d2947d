import type { Summary } from '@airfield/domain/home/schemas';
import { useAirportView, type AirportView } from '../../sync/useAirportView.ts';
import type { LoadState } from '../../ui/loadState.ts';

/** The phone reads only the alert and PM counts. It derives the others from its active sets, which works offline. */
export const SUMMARY_VIEW: AirportView = { path: '/summary', entities: ['alert', 'pm_schedule'] };

export function useSummary(): LoadState<Pick<Summary, 'unreadAlertCount' | 'overduePmCount'>> {
  return useAirportView(SUMMARY_VIEW);
}
