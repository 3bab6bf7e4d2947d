import type { Alert } from '@airfield/domain/alerts/schemas';
import { formatAge } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAirportClock } from '../../sync/airportContext.ts';
import { getRecordPath } from '../../sync/collection.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getAlertAppearance } from './alertAppearance.ts';
import { useAlertMutations } from './mutations.ts';

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const colors = useColors();
  const clock = useAirportClock();
  const { markAlertRead } = useAlertMutations();

  function openAlert(): void {
    if (!alert.read) markAlertRead(alert.id);
    router.push(getRecordPath(alert.entity, alert.entityId));
  }

  return (
    <Touchable onPress={openAlert}>
      <Row gap="md" padding="md" style={{ paddingHorizontal: SPACING.lg }}>
        <IconTile {...getAlertAppearance(alert)} />
        <Column fill gap="xxs">
          <Row align="flex-start">
            <Text variant={alert.read ? 'input' : 'rowTitle'} style={{ flex: 1 }}>
              {alert.title}
            </Text>
            <Row>
              <Text variant="caption">{formatAge(alert.createdAt, clock).replace(' ago', '')}</Text>
              {!alert.read && (
                <View
                  role="img"
                  aria-label="Unread"
                  style={{ padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.primary }}
                />
              )}
            </Row>
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {alert.body}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
});
