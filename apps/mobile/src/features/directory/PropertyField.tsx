import type { Property } from '@airfield/domain/directory/schemas';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { PickerButton } from '../../ui/form/PickerButton.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useDebouncedSearch } from '../search/useDebouncedSearch.ts';
import { PropertyRow } from './PropertyRow.tsx';
import { propertyCollection, useProperties } from './queries.ts';

function PropertyOptions({
  search,
  onSelect,
}: {
  search: string;
  onSelect: (property: Property) => void;
}): ReactElement {
  const state = useProperties(useDebouncedSearch(search));
  if (state.status !== 'ready') return <LoadFallback state={state} />;
  if (state.data.length === 0)
    return (
      <EmptyState
        icon={LandPlot}
        title="No properties found"
        message="Add the property in the Directory first. Your draft of this lease is kept."
      />
    );
  return (
    <>
      <Card>
        {state.data.map((property) => (
          <PropertyRow key={property.id} property={property} onPress={() => onSelect(property)} />
        ))}
      </Card>
      {state.nextPage && (
        <Text variant="caption" align="center">
          Search to find the others.
        </Text>
      )}
    </>
  );
}

export function PropertyField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string>(props);
  const { data: property } = useRecord(propertyCollection, value || null);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');

  function selectProperty({ id }: Property): void {
    setValue(id);
    setIsOpen(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={props.label}
        text={property?.name}
        placeholder="Choose a property"
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <SearchField label="Search properties" value={search} onChange={setSearch} />
          <PropertyOptions search={search} onSelect={selectProperty} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
