import { describeDamageRate } from '@airfield/domain/species/format';
import { formatCount } from '@airfield/domain/text/format';
import { getSpeciesLabel } from '@airfield/domain/wildlife/format';
import type { SpeciesRisk, SpeciesTrend } from '@airfield/domain/wildlife/trendSchemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/Card.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { SPACING, type Tone } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { SpeciesImage } from '../../species/SpeciesImage.tsx';
import { openSpeciesHistory } from '../navigation.ts';

const COLLAPSED_ROW_COUNT = 3;

interface RankedSpecies {
  species: string | null;
  score: number;
  countText: string;
  caption?: string;
}

function RankingRow({
  entry,
  ratio,
  tone,
}: {
  entry: RankedSpecies;
  ratio: number;
  tone: Tone;
}): ReactElement {
  const { species, countText, caption } = entry;
  const content = (
    <Row gap="md" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <SpeciesImage name={species} />
      <Column fill gap="xs">
        <Row justify="space-between">
          <Text variant="rowTitle" numberOfLines={2}>
            {getSpeciesLabel(species)}
          </Text>
          <Text variant="caption" style={{ flexShrink: 0 }}>
            {countText}
          </Text>
        </Row>
        <View aria-hidden>
          <ProgressBar ratio={ratio} label={countText} tone={tone} />
        </View>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
    </Row>
  );
  return species ? <Touchable onPress={() => openSpeciesHistory(species)}>{content}</Touchable> : content;
}

interface RankingProps {
  title: string;
  tone: Tone;
  /** In descending order of score. */
  entries: RankedSpecies[];
  footnote?: string;
}

function Ranking({ title, tone, entries, footnote }: RankingProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const [topEntry] = entries;
  if (!topEntry) return null;

  const toggleLabel = isExpanded ? 'See fewer' : 'See all';
  const toggleButton = entries.length > COLLAPSED_ROW_COUNT && (
    <TextButton
      label={toggleLabel}
      accessibilityLabel={`${title}: ${toggleLabel}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={title} action={toggleButton}>
      <Card>
        {(isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT)).map((entry) => (
          <RankingRow
            key={entry.species ?? ''}
            entry={entry}
            ratio={entry.score / (topEntry.score || 1)}
            tone={tone}
          />
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Section>
  );
}

export function RiskRanking({ risks }: { risks: SpeciesRisk[] }): ReactElement {
  const entries = risks.map(({ species, riskScore, strikeCount, damageRate }) => ({
    species,
    score: riskScore,
    countText: formatCount(strikeCount, 'strike'),
    caption: describeDamageRate(damageRate),
  }));
  return (
    <Ranking
      title="Highest risk of damage"
      tone="danger"
      entries={entries}
      footnote="Strikes here × the national damage rate. Unidentified birds and species without a rate are not ranked."
    />
  );
}

export function FrequencyRanking({
  bySpecies,
  noun,
}: {
  bySpecies: SpeciesTrend[];
  noun: string;
}): ReactElement {
  const entries = bySpecies.map(({ species, eventCount }) => ({
    species,
    score: eventCount,
    countText: formatCount(eventCount, noun),
  }));
  return <Ranking title="By species" tone="primary" entries={entries} />;
}
