import { INSPECTION_STATUS_LABELS } from '@airfield/domain/inspections/schemas';
import { formatDate } from '@airfield/domain/time/format';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Chip, ChipBar } from '../../ui/Chip.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import type { InspectionFilters } from './queries.ts';

const STATUS_OPTIONS = [{ value: null, label: 'No filter' }, ...toOptions(INSPECTION_STATUS_LABELS)];

interface InspectionFilterBarProps {
  filters: InspectionFilters;
  onChange: (filters: InspectionFilters) => void;
}

export function InspectionFilterBar({ filters, onChange }: InspectionFilterBarProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useAirportDate();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isToday = filters.dueDate === today;

  function setDueDate(dueDate: string | null): void {
    setIsPickingDate(false);
    onChange({ ...filters, dueDate });
  }

  return (
    <>
      <Toolbar>
        <SearchField
          label="Search by name"
          value={filters.search}
          onChange={(search) => onChange({ ...filters, search })}
        />
      </Toolbar>
      <ChipBar>
        <SelectChip
          title="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        <Chip
          role="checkbox"
          label="Due today"
          isSelected={isToday}
          onPress={() => setDueDate(isToday ? null : today)}
        />
        {filters.dueDate && !isToday ? (
          <Chip
            label={formatDate(filters.dueDate, 'utc')}
            accessibilityLabel={`Clear ${formatDate(filters.dueDate, 'utc')}`}
            isSelected
            trailingIcon={X}
            onPress={() => setDueDate(null)}
          />
        ) : (
          <Chip label="Date" icon={Calendar} onPress={() => setIsPickingDate(true)} />
        )}
      </ChipBar>
      {isPickingDate && (
        <DateTimePicker
          title="Due on"
          mode="date"
          value={today}
          onConfirm={setDueDate}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
