import { formatLotName } from '@airfield/domain/warehouse/format';
import { getLotKey } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../../../ui/OptionSheet.tsx';
import { useLotCaptions } from '../LotRow.tsx';
import { SelectionRow } from './SelectionRow.tsx';

interface LotSelectionRowProps {
  lots: Lot[];
  selectedLot: Lot;
  onSelect: (lotKey: string) => void;
}

export function LotSelectionRow({ lots, selectedLot, onSelect }: LotSelectionRowProps): ReactElement {
  const getLotCaption = useLotCaptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectionRow
        icon={Layers}
        caption={getLotCaption(selectedLot)}
        title={formatLotName(selectedLot)}
        placeholder="Choose a lot"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Choose a lot"
          options={lots.map((lot) => ({
            value: getLotKey(lot),
            label: formatLotName(lot),
            description: getLotCaption(lot),
          }))}
          value={getLotKey(selectedLot)}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
