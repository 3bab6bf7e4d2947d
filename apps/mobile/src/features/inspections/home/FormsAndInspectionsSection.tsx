import { PENDING_STATUSES } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Template } from '@airfield/domain/templates/schemas';
import { uniqBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../../sync/airportContext.ts';
import { usePreference } from '../../../sync/usePreference.ts';
import { Card } from '../../../ui/Card.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { NoMatches } from '../../../ui/EmptyState.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { OptionSheet, toOptions } from '../../../ui/OptionSheet.tsx';
import { Section } from '../../../ui/Section.tsx';
import { SPACING } from '../../../ui/theme.ts';
import { useIsNarrowScreen } from '../../../ui/useIsNarrowScreen.ts';
import { describeTemplate } from '../../templates/describeTemplate.ts';
import { useAvailableTemplates } from '../../templates/queries.ts';
import { InspectionRow } from '../InspectionRow.tsx';
import { useCurrentInspections, useIsDueByToday } from '../queries.ts';
import { HomeTiles } from './HomeTiles.tsx';

const FILTER_LABELS = {
  all: 'Everything',
  today: 'Due today',
  mine: 'Mine',
  part139: 'Part 139',
  forms: 'Forms only',
};
type Filter = keyof typeof FILTER_LABELS;

const VIEWS = [
  { value: 'list', label: 'List view', icon: List },
  { value: 'grid', label: 'Grid view', icon: LayoutGrid },
];

interface HomeItems {
  inspections: Inspection[];
  templates: Template[];
}

/** Returns the running inspections, each schedule's next one, and the templates that have neither. */
function useItemsByFilter(): Record<Filter, HomeItems> {
  const { userId } = useMembership();
  const isDueByToday = useIsDueByToday();
  const { data: allTemplates = [] } = useAvailableTemplates();
  const { data: currentInspections = [] } = useCurrentInspections();
  const pendingInspections = currentInspections.filter(({ status }) => PENDING_STATUSES.includes(status));
  const firstOfEachSchedule = uniqBy(pendingInspections, ({ scheduleId }) => scheduleId);
  const inspections = pendingInspections.filter(
    (inspection) =>
      inspection.status === 'in_progress' ||
      isDueByToday(inspection) ||
      firstOfEachSchedule.includes(inspection),
  );
  const templates = allTemplates.filter(({ id }) => inspections.every(({ templateId }) => templateId !== id));
  const isMine = ({ inspectorId, assigneeIds }: Inspection): boolean =>
    inspectorId ? inspectorId === userId : assigneeIds.includes(userId);

  return {
    all: { inspections, templates },
    today: { inspections: inspections.filter(isDueByToday), templates: [] },
    mine: { inspections: inspections.filter(isMine), templates: [] },
    part139: {
      inspections: inspections.filter(({ part139 }) => part139),
      templates: templates.filter(({ part139 }) => part139),
    },
    forms: { inspections: [], templates: allTemplates },
  };
}

function isEmpty({ inspections, templates }: HomeItems): boolean {
  return inspections.length === 0 && templates.length === 0;
}

function HomeRows({ inspections, templates }: HomeItems): ReactElement {
  return (
    <Card>
      {inspections.map((inspection) => (
        <InspectionRow key={inspection.id} inspection={inspection} />
      ))}
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.name}
          subtitle={describeTemplate(template)}
          leading={<IconTile icon={FileText} tone="neutral" />}
          onPress={() => router.push(`/inspections/new?templateId=${template.id}`)}
        />
      ))}
    </Card>
  );
}

/** Renders nothing for an airport without templates, or for a role that does not inspect. */
export function FormsAndInspectionsSection(): ReactElement | null {
  const [view, setView] = usePreference('homeFormsView', 'list');
  const [filter, setFilter] = useState<Filter>('all');
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);
  const itemsByFilter = useItemsByFilter();
  const isNarrowScreen = useIsNarrowScreen();
  if (isEmpty(itemsByFilter.all)) return null;

  const items = itemsByFilter[filter];
  const Items = view === 'grid' ? HomeTiles : HomeRows;
  // On a narrow screen, a third button would wrap the heading.
  const offeredViews = isNarrowScreen ? VIEWS.filter(({ value }) => value !== view) : VIEWS;
  const actions = (
    <View style={{ flexDirection: 'row', margin: -SPACING.sm }}>
      <IconButton
        icon={SlidersHorizontal}
        label="Filter forms and inspections"
        color={filter === 'all' ? 'textSecondary' : 'primary'}
        onPress={() => setIsChoosingFilter(true)}
      />
      {offeredViews.map(({ value, label, icon }) => (
        <IconButton
          key={value}
          icon={icon}
          label={value === view ? `${label}, selected` : label}
          color={value === view ? 'primary' : 'textSecondary'}
          onPress={() => setView(value)}
        />
      ))}
    </View>
  );

  return (
    <Section title="Forms and inspections" action={actions}>
      {filter !== 'all' && (
        <Row>
          <Chip
            label={FILTER_LABELS[filter]}
            accessibilityLabel={`Clear ${FILTER_LABELS[filter]}`}
            isSelected
            trailingIcon={X}
            onPress={() => setFilter('all')}
          />
        </Row>
      )}
      {isEmpty(items) ? (
        <NoMatches filterLabels={[FILTER_LABELS[filter]]} onClear={() => setFilter('all')} />
      ) : (
        <Items {...items} />
      )}
      {isChoosingFilter && (
        <OptionSheet
          title="Show"
          options={toOptions(FILTER_LABELS)}
          value={filter}
          onSelect={setFilter}
          onClose={() => setIsChoosingFilter(false)}
        />
      )}
    </Section>
  );
}
