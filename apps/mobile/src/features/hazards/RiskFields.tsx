import { getRatingLabel, RATINGS, toRisk, type Risk } from '@airfield/domain/hazards/risk';
import type { ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { Card } from '../../ui/Card.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import type { FieldProps } from '../../ui/form/useField.ts';
import type { Option } from '../../ui/OptionSheet.tsx';
import { RiskSummary } from './RiskSummary.tsx';

/** By rating, from 1 to 5. */
const RATING_DESCRIPTIONS: Record<keyof Risk, string[]> = {
  likelihood: [
    'Less than once in 100 years',
    'Once in 10 to 100 years',
    'About once a year',
    'About once a month',
    'Every week, or more often',
  ],
  severity: [
    'No damage and no injury to speak of',
    'Slight damage, or a small disruption',
    'Major damage, or minor injuries',
    'Severe damage, or serious injuries',
    'Loss of an aircraft or of life',
  ],
};

interface RiskFieldsProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'isOptional'
> {
  likelihoodName: FieldPath<Values>;
  severityName: FieldPath<Values>;
}

function listRatingOptions(dimension: keyof Risk, isOptional = false): Option<number | null>[] {
  const options = RATINGS.map((rating) => ({
    value: rating,
    label: getRatingLabel(dimension, rating),
    description: RATING_DESCRIPTIONS[dimension][rating - 1],
  }));
  return isOptional ? [{ value: null, label: 'Not assessed' }, ...options] : options;
}

/** Likelihood and severity in words, with their live score. */
export function RiskFields<Values extends FieldValues>({
  likelihoodName,
  severityName,
  ...props
}: RiskFieldsProps<Values>): ReactElement {
  const [likelihood, severity] = useWatch({ control: props.control, name: [likelihoodName, severityName] });
  const risk = toRisk(likelihood, severity);
  return (
    <>
      <SelectField
        {...props}
        name={likelihoodName}
        label="Likelihood"
        placeholder="How likely is it?"
        options={listRatingOptions('likelihood', props.isOptional)}
      />
      <SelectField
        {...props}
        name={severityName}
        label="Severity"
        placeholder="How bad would it be?"
        options={listRatingOptions('severity', props.isOptional)}
      />
      {risk && (
        <Card isPadded>
          <RiskSummary risk={risk} />
        </Card>
      )}
    </>
  );
}
