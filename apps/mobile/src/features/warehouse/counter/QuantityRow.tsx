import { formatNumber } from '@airfield/domain/text/format';
import { MAX_QUANTITY } from '@airfield/domain/warehouse/schemas';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Stepper } from '../../../ui/Stepper.tsx';
import { Text } from '../../../ui/Text.tsx';

interface QuantityRowProps {
  title?: string;
  /** The stock that the movement starts from. */
  subtitle: string;
  value: number;
  min?: number;
  /** The quantity of a serialized part is its number of serials, which cannot be stepped. */
  isSerialized: boolean;
  onChange: (quantity: number) => void;
}

export function QuantityRow({
  title = 'Quantity',
  subtitle,
  value,
  min = 1,
  isSerialized,
  onChange,
}: QuantityRowProps): ReactElement {
  const control = isSerialized ? (
    <Text variant="heading">{formatNumber(value)}</Text>
  ) : (
    <Stepper label="quantity" value={value} min={min} max={MAX_QUANTITY} onChange={onChange} />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={control} />;
}
