import type { AlertEvent } from '@airfield/domain/realtime/events';
import { router } from 'expo-router';
import { getRecordPath } from '../../sync/collection.ts';
import { showToast } from '../../ui/toast.ts';
import { useAlertMutations } from './mutations.ts';

/** Returns the function that shows a live alert. A tap marks it read and opens its record. */
export function useAlertToast(): (alert: AlertEvent) => void {
  const { markAlertRead } = useAlertMutations();
  return ({ alertId, title, body, isUrgent, data }) =>
    showToast({
      tone: isUrgent ? 'danger' : 'primary',
      title,
      body,
      onPress() {
        markAlertRead(alertId);
        router.push(getRecordPath(data.entity, data.id));
      },
    });
}
