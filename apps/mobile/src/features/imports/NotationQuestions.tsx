import type {
  CellReference,
  DateOrder,
  DecimalSeparator,
  ImportOptions,
  ImportReport,
} from '@airfield/domain/imports/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import type { Option } from '../../ui/OptionSheet.tsx';
import { Section } from '../../ui/Section.tsx';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'month_first', label: 'Month first', description: 'As in 12/31/2026' },
  { value: 'day_first', label: 'Day first', description: 'As in 31/12/2026' },
];

const DECIMAL_SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: 'point', label: 'Decimal point', description: 'As in 1,234.50' },
  { value: 'comma', label: 'Decimal comma', description: 'As in 1.234,50' },
];

export interface ReportOptionsProps {
  report: ImportReport;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

interface QuestionProps<Value> {
  title: string;
  cell: CellReference;
  choices: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

function Question<Value>({ title, cell, choices, value, onSelect }: QuestionProps<Value>): ReactElement {
  return (
    <Section title={title}>
      <Banner
        icon={CircleAlert}
        tone={value ? 'neutral' : 'warning'}
        message={`“${cell.text}”, under ${cell.header} in row ${cell.rowNumber}, can be read in two ways.`}
      />
      <ChoiceList role="radio" options={choices} checkedValues={value ? [value] : []} onPress={onSelect} />
    </Section>
  );
}

export function hasOpenQuestion(
  { ambiguousDate, ambiguousNumber }: ImportReport,
  options: ImportOptions,
): boolean {
  return (
    (ambiguousDate !== null && !options.dateOrder) || (ambiguousNumber !== null && !options.decimalSeparator)
  );
}

export function NotationQuestions({ report, options, onChange }: ReportOptionsProps): ReactElement {
  return (
    <>
      {report.ambiguousDate && (
        <Question
          title="How are dates written?"
          cell={report.ambiguousDate}
          choices={DATE_ORDER_OPTIONS}
          value={options.dateOrder}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {report.ambiguousNumber && (
        <Question
          title="How are numbers written?"
          cell={report.ambiguousNumber}
          choices={DECIMAL_SEPARATOR_OPTIONS}
          value={options.decimalSeparator}
          onSelect={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
    </>
  );
}
