import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import { formatCount } from '@airfield/domain/text/format';
import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import type { Tone } from '../../ui/theme.ts';
import { GUIDANCE_BY_CODE, READINESS_AREAS, type ReadinessArea } from './guidance.ts';

function getTone(openItems: ReadinessItem[]): Tone {
  if (openItems.length === 0) return 'success';
  return openItems.some(({ code }) => READINESS_CODES[code].isUrgent) ? 'danger' : 'warning';
}

function AreaBadge({ area, items }: { area: ReadinessArea; items: ReadinessItem[] }): ReactElement {
  const openItems = items.filter((item) => !item.acknowledgement);
  if (items.length === 0) return <Badge label={area.title} icon={Check} tone="success" />;
  if (openItems.length === 0) return <Badge label={`${area.title} noted`} icon={area.icon} />;
  return <Badge label={`${area.title} ${openItems.length}`} icon={area.icon} tone={getTone(openItems)} />;
}

/** Counts the items without a note, in all and by area. */
export function ReadinessSummary({ items }: { items: ReadinessItem[] }): ReactElement {
  const openItems = items.filter((item) => !item.acknowledgement);
  const isClear = openItems.length === 0;
  const clearTitle = items.length === 0 ? 'No gaps found' : 'Every gap has a note';

  return (
    <Card isPadded>
      <Row aria-live="polite" gap="md">
        <IconTile icon={isClear ? ShieldCheck : ShieldAlert} tone={getTone(openItems)} size={56} />
        <Column fill>
          <Text variant="title" role="heading">
            {isClear ? clearTitle : `${formatCount(openItems.length, 'gap')} to close`}
          </Text>
          <Text variant="caption">Your last 12 months of records, read as an inspector would today.</Text>
        </Column>
      </Row>
      {items.length > 0 && (
        <Row wrap gap="xs">
          {Object.values(READINESS_AREAS).map((area) => (
            <AreaBadge
              key={area.title}
              area={area}
              items={items.filter(({ code }) => GUIDANCE_BY_CODE[code].area === area)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
