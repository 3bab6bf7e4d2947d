import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { capitalizeText, formatMoney } from '@airfield/domain/text/format';
import { formatQuantity } from '@airfield/domain/warehouse/format';
import { getLotKey, isLotIdentified, listSerials } from '@airfield/domain/warehouse/lots';
import { getStockValueCents } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { MediaSection } from '../media/MediaSection.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { useFlags } from '../system/queries.ts';
import { openCounter } from './counter/openCounter.ts';
import { DemandSection } from './DemandSection.tsx';
import { LotRow } from './LotRow.tsx';
import { PartBadges } from './PartBadges.tsx';
import { useBinLabels } from './queries.ts';
import { StockCard } from './StockCard.tsx';

function SerialUnitSection({ part }: { part: Part }): ReactElement {
  const groups = [
    { label: 'In stock', tone: 'success', serials: listSerials(part.lots) },
    { label: 'Issued', tone: 'neutral', serials: part.issuedSerials },
  ] as const;
  return (
    <Section title="Serial units">
      <Card>
        {groups.map(({ label, tone, serials }) => (
          <ListRow key={label} title={label} subtitle={serials.length === 0 ? 'None' : undefined}>
            <Row wrap>
              {serials.map((serial) => (
                <Badge key={serial} label={serial} tone={tone} />
              ))}
            </Row>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}

/** Everything on a part's page above its ledger. */
export function PartOverview({ part }: { part: Part }): ReactElement {
  const { currency } = useAirport();
  const today = useAirportDate();
  const binLabel = useBinLabels()(part.binId);
  const hasBinMap = useFlags().warehouse_map_dnd;
  return (
    <>
      <RecordHeading recordId={part.id} title={part.name}>
        <Badge label={part.sku} />
        <PartBadges part={part} />
      </RecordHeading>
      <StockCard part={part} />
      <Card>
        {binLabel ? (
          <ListRow
            title={capitalizeText(binLabel)}
            subtitle={hasBinMap ? 'Find it on the bin map' : 'See what else it holds'}
            leading={<IconTile icon={MapPin} />}
            onPress={() => router.push(hasBinMap ? `/bins?partId=${part.id}` : `/bins/${part.binId}`)}
          />
        ) : (
          <DetailRow label="Bin" value="None" />
        )}
        <DetailRow
          label={`Cost of ${formatQuantity(1, part.unit)}`}
          value={formatMoney(part.unitCostCents, currency)}
        />
        <DetailRow label="Stock value" value={formatMoney(getStockValueCents(part, today), currency)} />
        <DetailRow label="Used for" value={part.scope ? SCOPE_LABELS[part.scope] : 'All work'} />
      </Card>
      <DemandSection part={part} onSelect={(workOrderId) => openCounter({ partId: part.id, workOrderId })} />
      {part.lots.some(isLotIdentified) && (
        <Section title="Lots">
          <Card>
            {part.lots.map((lot) => (
              <LotRow key={getLotKey(lot)} lot={lot} />
            ))}
          </Card>
        </Section>
      )}
      {part.serialized && <SerialUnitSection part={part} />}
      <MediaSection entity="part" record={part} recordTitle={part.name} />
    </>
  );
}
