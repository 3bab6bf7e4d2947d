import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Template } from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { SyncBadge } from '../../sync/SyncBadge.tsx';
import { describeTemplate } from '../../templates/describeTemplate.ts';
import { Completion } from '../Completion.tsx';
import { InspectionBadges } from '../InspectionBadges.tsx';
import { useInspectionSummary } from '../useInspectionSummary.ts';

function Tile({ route, children }: { route: string; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.cell}>
      <Touchable
        onPress={() => router.push(route)}
        style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {children}
      </Touchable>
    </View>
  );
}

function InspectionTile({ inspection }: { inspection: Inspection }): ReactElement {
  const { caption, tone, completionRatio, route } = useInspectionSummary(inspection);
  return (
    <Tile route={route}>
      <Row wrap justify="space-between">
        <IconTile icon={ClipboardCheck} tone={tone} />
        <SyncBadge
          recordId={inspection.id}
          fallback={tone === 'danger' && <InspectionBadges inspection={inspection} />}
        />
      </Row>
      <Text variant="rowTitle" numberOfLines={3}>
        {inspection.name}
      </Text>
      {completionRatio !== null && (
        <Completion title="Answered" titleVariant="caption" ratio={completionRatio} />
      )}
      <Text variant="caption" numberOfLines={3}>
        {caption}
      </Text>
    </Tile>
  );
}

export function HomeTiles({
  inspections,
  templates,
}: {
  inspections: Inspection[];
  templates: Template[];
}): ReactElement {
  return (
    <View style={styles.grid}>
      {inspections.map((inspection) => (
        <InspectionTile key={inspection.id} inspection={inspection} />
      ))}
      {templates.map((template) => (
        <Tile key={template.id} route={`/inspections/new?templateId=${template.id}`}>
          <IconTile icon={FileText} tone="neutral" />
          <Text variant="rowTitle" numberOfLines={3}>
            {template.name}
          </Text>
          <Text variant="caption">{describeTemplate(template)}</Text>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
});
