import { describeRisk, type Risk } from '@airfield/domain/hazards/risk';
import { compareHazards } from '@airfield/domain/hazards/rules';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useRecordList } from '../../sync/useRecordList.ts';
import { Card } from '../../ui/Card.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { HazardRow } from './HazardRow.tsx';
import { hazardCollection } from './queries.ts';
import { isSameRisk, RiskMatrix } from './RiskMatrix.tsx';

const SOURCE_LABELS = { active: 'Register', history: 'Closed' };

function openNewHazard(): void {
  router.push('/hazards/new');
}

const EMPTY_STATES = {
  active: (
    <EmptyState
      icon={ShieldAlert}
      title="No open hazards"
      message="Report anything that could lead to an accident, rate it and track its fixes."
      action={{ label: 'Report a hazard', onPress: openNewHazard }}
    />
  ),
  history: (
    <EmptyState
      icon={ShieldAlert}
      title="No closed hazards"
      message="A hazard is kept here once its actions are done and it is closed."
    />
  ),
};

export function HazardListScreen(): ReactElement {
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>('active');
  const [selectedCell, setSelectedCell] = useState<Risk | null>(null);
  const hazards = useRecordList(hazardCollection, {
    source,
    query: { status: 'closed' },
    matches: ({ status }) => (status === 'closed') === (source === 'history'),
    compare: compareHazards,
  });
  const { data: allHazards = [] } = hazards;
  const cellFilter = source === 'active' ? selectedCell : null;
  const listInCell = (cell: Risk): typeof allHazards =>
    allHazards.filter((hazard) => isSameRisk(hazard, cell));
  const clearCell = (): void => setSelectedCell(null);

  const matrix = source === 'active' && allHazards.length > 0 && (
    <Card isPadded>
      <Row justify="space-between">
        <Text variant="rowTitle">{cellFilter ? describeRisk(cellFilter) : 'Open hazards by risk'}</Text>
        {cellFilter && <TextButton label="Show all" onPress={clearCell} />}
      </Row>
      <RiskMatrix
        getCellValue={(cell) => listInCell(cell).length}
        selectedCell={cellFilter}
        onPressCell={(cell) => setSelectedCell(isSameRisk(cell, cellFilter) ? null : cell)}
      />
    </Card>
  );
  return (
    <PermissionGuard title="Hazards" permission="safety:write">
      <Screen title="Hazards" actions={<IconButton icon={Plus} label="New hazard" onPress={openNewHazard} />}>
        <Toolbar>
          <SegmentedControl
            label="Show"
            options={toOptions(SOURCE_LABELS)}
            value={source}
            onChange={setSource}
          />
        </Toolbar>
        <RecordList
          key={source}
          state={cellFilter ? mapLoadState(hazards, () => listInCell(cellFilter)) : hazards}
          header={matrix}
          renderRow={(hazard) => <HazardRow hazard={hazard} />}
          empty={
            cellFilter ? (
              <NoMatches filterLabels={[describeRisk(cellFilter)]} onClear={clearCell} />
            ) : (
              EMPTY_STATES[source]
            )
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
