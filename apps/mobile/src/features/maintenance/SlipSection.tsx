import type { CategoryQuery } from '@airfield/domain/maintenance/classification';
import { getCompliancePercent } from '@airfield/domain/maintenance/rules';
import type { Compliance, ComplianceTotals } from '@airfield/domain/maintenance/schemas';
import { formatCount, formatNumber, formatRoundedMoney, joinDetails } from '@airfield/domain/text/format';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { BarRow } from '../../ui/BarRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Section } from '../../ui/Section.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useAssetLookup } from '../assets/catalog.ts';
import { openOccurrences } from './OccurrenceRow.tsx';

const LOW_COMPLIANCE_PERCENT = 80;
const GROUPING_LABELS = { byCategory: 'Category', bySubCategory: 'Sub-category', byAsset: 'Asset' };

type SlipGroup = ComplianceTotals & CategoryQuery & { assetId?: string };

export function getComplianceTone(percent: number | null): Tone {
  return percent !== null && percent < LOW_COMPLIANCE_PERCENT ? 'danger' : 'primary';
}

/** "1 overdue by 19 days", "3 overdue by up to 19 days" */
function describeOverdueItems({ overdueCount, maxOverdueDayCount }: ComplianceTotals): string {
  if (overdueCount === 0) return 'none overdue';
  return `${formatNumber(overdueCount)} overdue by ${overdueCount > 1 ? 'up to ' : ''}${formatCount(maxOverdueDayCount, 'day')}`;
}

function SlipRow({
  group,
  filter,
  startDate,
}: {
  group: SlipGroup;
  filter: CategoryQuery;
  startDate: string;
}): ReactElement {
  const { currency } = useAirport();
  const title = joinDetails(group.category, group.subCategory, useAssetLookup()(group.assetId)?.name);
  const { category, subCategory, assetId } = { ...filter, ...group };
  const percent = getCompliancePercent(group) ?? 0;
  return (
    <BarRow
      title={title}
      valueText={formatRoundedMoney(group.overdueCostCents, currency)}
      ratio={percent / 100}
      tone={getComplianceTone(percent)}
      caption={joinDetails(`${percent}% on time`, describeOverdueItems(group))}
      onPress={() =>
        openOccurrences(title, { category, subCategory, assetId, outcome: 'slipped', dueFrom: startDate })
      }
    />
  );
}

export function SlipSection({
  compliance,
  filter,
}: {
  compliance: Compliance;
  filter: CategoryQuery;
}): ReactElement {
  const [grouping, setGrouping] = useState<keyof typeof GROUPING_LABELS>(
    compliance.bySubCategory.length > 0 ? 'bySubCategory' : 'byCategory',
  );
  const groups: SlipGroup[] = compliance[grouping];
  return (
    <Section title="Where schedules slip">
      <SegmentedControl
        label="Group by"
        options={toOptions(GROUPING_LABELS)}
        value={grouping}
        onChange={setGrouping}
      />
      <Card>
        {groups.map((group) => (
          <SlipRow
            key={joinDetails(group.category, group.subCategory, group.assetId)}
            group={group}
            filter={filter}
            startDate={compliance.startDate}
          />
        ))}
        {groups.length === 0 && (
          <ListRow
            title={`No ${GROUPING_LABELS[grouping].toLowerCase()} slipped in this period.`}
            titleVariant="body"
            titleColor="textSecondary"
          />
        )}
      </Card>
    </Section>
  );
}
