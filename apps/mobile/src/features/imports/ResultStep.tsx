import { formatRecordCount } from '@airfield/domain/imports/format';
import { countChanges } from '@airfield/domain/imports/rules';
import type { ImportKind, ImportReport } from '@airfield/domain/imports/schemas';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { IMPORT_KINDS } from './importKinds.ts';
import { LayerSection } from './LayerSection.tsx';
import { OutcomeTiles } from './OutcomeTiles.tsx';
import { RowSection } from './RowSection.tsx';

interface ResultStepProps {
  kind: ImportKind;
  report: ImportReport;
  onRestart: () => void;
}

export function ResultStep({ kind, report, onRestart }: ResultStepProps): ReactElement {
  const { destination } = IMPORT_KINDS[kind];
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={`${formatRecordCount(kind, countChanges(report))} imported`}
          message="Your team sees them now. Importing the file again adds no duplicates."
          action={{ label: 'Import another file', onPress: onRestart }}
        />
        <OutcomeTiles counts={report.counts} />
        <LayerSection layers={report.layers} />
        <RowSection report={report} />
      </ScrollContent>
      <BottomBar>
        <Button label={destination.label} onPress={() => router.dismissTo(destination.path)} />
      </BottomBar>
    </>
  );
}
