import { joinDetails } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { formatLotName } from '@airfield/domain/warehouse/format';
import { listSerials } from '@airfield/domain/warehouse/lots';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import { difference, without } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { ChoiceList } from '../../../ui/ChoiceList.tsx';
import { Section } from '../../../ui/Section.tsx';

interface SerialChecklistProps {
  title: string;
  lots: Lot[];
  serials: string[];
  onChange: (serials: string[]) => void;
}

export function SerialChecklist({
  title,
  lots,
  serials,
  onChange,
}: SerialChecklistProps): ReactElement | null {
  const lotOptions = lots.flatMap((lot) =>
    lot.serials.map((serial) => ({
      value: serial,
      label: serial,
      description: joinDetails(
        lot.lotNumber && formatLotName(lot),
        lot.expiresOn && `use by ${formatDate(lot.expiresOn, 'utc')}`,
      ),
    })),
  );
  // A scanned serial, or one that a colleague has just taken, stays listed so that it can be unchecked.
  const unavailableOptions = difference(serials, listSerials(lots)).map((serial) => ({
    value: serial,
    label: serial,
    description: 'Not available',
  }));
  const options = [...unavailableOptions, ...lotOptions];
  if (options.length === 0) return null;

  return (
    <Section title={title}>
      <ChoiceList
        role="checkbox"
        options={options}
        checkedValues={serials}
        onPress={(serial) =>
          onChange(serials.includes(serial) ? without(serials, serial) : [...serials, serial])
        }
      />
    </Section>
  );
}
