import { READINESS_CODES, type ReadinessItem } from '@airfield/domain/readiness/schemas';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { AcknowledgeSheet, type AcknowledgeSheetProps } from './AcknowledgeSheet.tsx';
import { READINESS_AREAS } from './guidance.ts';
import { useReadinessItems } from './queries.ts';
import { ReadinessRow } from './ReadinessRow.tsx';
import { ReadinessSummary } from './ReadinessSummary.tsx';

function getSectionTitle({ code, acknowledgement }: ReadinessItem): string {
  if (acknowledgement) return 'Acknowledged';
  return READINESS_CODES[code].isUrgent ? 'Urgent' : 'To follow up';
}

function CheckedAreaSection(): ReactElement {
  return (
    <Section title="What is checked">
      <Card>
        {Object.values(READINESS_AREAS).map(({ title, description, icon }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} tone="success" />}
          />
        ))}
      </Card>
    </Section>
  );
}

export function ReadinessScreen(): ReactElement {
  const state = useReadinessItems();
  const [openItems, acknowledgedItems] = partition(state.data ?? [], (item) => !item.acknowledgement);
  // Fixed when the sheet opens, so that a shared note never covers an item that arrived later.
  const [selection, setSelection] = useState<Omit<AcknowledgeSheetProps, 'onClose'> | null>(null);

  function selectItem(item: ReadinessItem): void {
    setSelection({
      item,
      similarItems: openItems.filter(({ id, code }) => code === item.code && id !== item.id),
    });
  }

  return (
    <PermissionGuard title="Readiness" permission="records:manage">
      <Screen
        title="Readiness"
        actions={
          <IconButton
            icon={FileDown}
            label="Records export"
            onPress={() => router.push('/records-exports')}
          />
        }
      >
        <RecordList
          state={mapLoadState(state, () => [...openItems, ...acknowledgedItems])}
          header={state.data && <ReadinessSummary items={state.data} />}
          hasSeparateCards
          getSectionTitle={getSectionTitle}
          renderRow={(item) => <ReadinessRow item={item} onAcknowledge={() => selectItem(item)} />}
          empty={<CheckedAreaSection />}
        />
        {selection && <AcknowledgeSheet {...selection} onClose={() => setSelection(null)} />}
      </Screen>
    </PermissionGuard>
  );
}
