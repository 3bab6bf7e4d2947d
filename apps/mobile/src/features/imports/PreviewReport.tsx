import { countChanges, listMissingColumns } from '@airfield/domain/imports/rules';
import type { ImportReport } from '@airfield/domain/imports/schemas';
import { formatCount } from '@airfield/domain/text/format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { ColumnSection } from './ColumnSection.tsx';
import { LayerSection } from './LayerSection.tsx';
import { hasOpenQuestion, NotationQuestions, type ReportOptionsProps } from './NotationQuestions.tsx';
import { OutcomeTiles } from './OutcomeTiles.tsx';
import { RowSection } from './RowSection.tsx';

function OutcomeSummary({ report }: { report: ImportReport }): ReactElement {
  const { counts, notes } = report;
  return (
    <>
      <OutcomeTiles counts={counts} />
      {counts.refused > 0 && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={`Correct ${formatCount(counts.refused, 'row')} first`}
          message="A file is imported whole or not at all. Change the columns below, or correct the file and choose it again."
        />
      )}
      {counts.refused === 0 && countChanges(report) === 0 && (
        <Banner
          icon={Info}
          tone="primary"
          title="Nothing to import"
          message="This file has nothing new for this airport."
        />
      )}
      {counts.refused === 0 && notes.length > 0 && <Banner icon={Info} message={notes.join('\n')} />}
    </>
  );
}

/** Shows the outcome only once the columns are matched and the questions are answered. */
export function PreviewReport({ report, options, onChange }: ReportOptionsProps): ReactElement {
  const missingLabels = listMissingColumns(report.columnMatches).map(({ label }) => label.toLowerCase());
  const hasOutcome = missingLabels.length === 0 && !hasOpenQuestion(report, options);

  return (
    <>
      {missingLabels.length > 0 && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title="Match the columns"
          message={`Under Columns, choose the one that holds the ${missingLabels.join(' and the ')}.`}
        />
      )}
      <NotationQuestions report={report} options={options} onChange={onChange} />
      {hasOutcome && <OutcomeSummary report={report} />}
      {hasOutcome && report.counts.refused === 0 && <LayerSection layers={report.layers} />}
      {hasOutcome && <RowSection report={report} />}
      {report.columnMatches.length > 0 && (
        <ColumnSection
          report={report}
          onMatch={(field, header) => onChange({ columns: { ...options.columns, [field]: header } })}
        />
      )}
    </>
  );
}
