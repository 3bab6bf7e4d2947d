import type { ColumnMatch, ImportReport } from '@airfield/domain/imports/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet, type Option } from '../../ui/OptionSheet.tsx';
import { Section } from '../../ui/Section.tsx';

const NO_COLUMN_OPTION: Option<null> = { value: null, label: 'Not imported' };

interface ColumnSectionProps {
  report: ImportReport;
  onMatch: (field: string, header: string | null) => void;
}

function MatchIcon({ match }: { match: ColumnMatch }): ReactElement {
  if (match.header !== null) return <Icon icon={CircleCheck} color="success" />;
  return match.isRequired ? (
    <Icon icon={CircleAlert} color="warning" />
  ) : (
    <Icon icon={Circle} color="textSecondary" />
  );
}

export function ColumnSection({ report, onMatch }: ColumnSectionProps): ReactElement {
  const [editedMatch, setEditedMatch] = useState<ColumnMatch | null>(null);
  const columnOptions = report.fileColumns.map(({ header, example }) => ({
    value: header,
    label: header,
    description: example && `“${example}”`,
  }));

  function describeMatch({ header, isRequired }: ColumnMatch): string {
    const option = columnOptions.find(({ value }) => value === header);
    if (option) return joinDetails(option.label, option.description);
    return isRequired ? 'Choose a column' : NO_COLUMN_OPTION.label;
  }

  return (
    <Section title="Columns">
      <Card>
        {report.columnMatches.map((match) => (
          <ListRow
            key={match.field}
            title={match.label}
            subtitle={describeMatch(match)}
            leading={<MatchIcon match={match} />}
            onPress={() => setEditedMatch(match)}
          />
        ))}
      </Card>
      {editedMatch && (
        <OptionSheet<string | null>
          title={editedMatch.label}
          options={editedMatch.isRequired ? columnOptions : [NO_COLUMN_OPTION, ...columnOptions]}
          value={editedMatch.header}
          onSelect={(header) => onMatch(editedMatch.field, header)}
          onClose={() => setEditedMatch(null)}
        />
      )}
    </Section>
  );
}
