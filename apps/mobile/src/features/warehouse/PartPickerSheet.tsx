import { joinDetails } from '@airfield/domain/text/format';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { ReactElement } from 'react';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { useParts, useStockCaptions } from './queries.ts';

interface PartPickerSheetProps {
  value?: string | null;
  isOffered: (part: Part) => boolean;
  onSelect: (partId: string) => void;
  onClose: () => void;
}

export function PartPickerSheet({ isOffered, ...sheetProps }: PartPickerSheetProps): ReactElement {
  const { data: parts = [] } = useParts();
  const getStockCaption = useStockCaptions();
  const options = parts.filter(isOffered).map((part) => ({
    value: part.id,
    label: part.name,
    description: joinDetails(part.sku, getStockCaption(part)),
  }));
  return <OptionSheet title="Choose a part" options={options} {...sheetProps} />;
}
