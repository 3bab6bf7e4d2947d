import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getRecordPath } from '../../sync/collection.ts';
import { Button } from '../../ui/Button.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Byline } from '../members/Byline.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { GUIDANCE_BY_CODE } from './guidance.ts';

interface ReadinessRowProps {
  item: ReadinessItem;
  onAcknowledge: () => void;
}

function getItemPath({ entity, entityId }: ReadinessItem): string {
  return entity && entityId ? getRecordPath(entity, entityId) : '/inspections';
}

function getFixPath(item: ReadinessItem): string {
  return item.code === 'missing_notam' ? `/notams/new?discrepancyId=${item.entityId}` : getItemPath(item);
}

function ItemButtons({ item, onAcknowledge }: ReadinessRowProps): ReactElement {
  const { fixLabel } = GUIDANCE_BY_CODE[item.code];
  return (
    <Row wrap justify="flex-end">
      <Button
        label="Acknowledge"
        accessibilityLabel={`Acknowledge: ${item.detail}`}
        variant={fixLabel ? 'muted' : 'tinted'}
        isCompact
        onPress={onAcknowledge}
      />
      {fixLabel ? (
        <Button
          label={fixLabel}
          accessibilityLabel={`${fixLabel}: ${item.detail}`}
          variant="tinted"
          isCompact
          onPress={() => router.push(getFixPath(item))}
        />
      ) : null}
    </Row>
  );
}

export function ReadinessRow({ item, onAcknowledge }: ReadinessRowProps): ReactElement {
  const { acknowledgement } = item;
  const { title, isUrgent } = READINESS_CODES[item.code];
  const openTone = isUrgent ? 'danger' : 'warning';

  return (
    <Column>
      <ListRow
        title={title}
        subtitle={item.detail}
        leading={
          <IconTile
            icon={GUIDANCE_BY_CODE[item.code].area.icon}
            tone={acknowledgement ? 'neutral' : openTone}
          />
        }
        onPress={() => router.navigate(getItemPath(item))}
      />
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        {acknowledgement ? (
          <>
            <Text selectable>{acknowledgement.note}</Text>
            <Row wrap>
              <Byline userId={acknowledgement.acknowledgedBy} instant={acknowledgement.acknowledgedAt} />
              <SyncBadge recordId={item.id} />
            </Row>
          </>
        ) : (
          <ItemButtons item={item} onAcknowledge={onAcknowledge} />
        )}
      </Column>
    </Column>
  );
}
