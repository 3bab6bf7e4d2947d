import { nameSchema } from '@airfield/domain/records/schemas';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../platform/services.ts';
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
import { useCreateProperty } from './mutations.ts';
import { PropertyRow } from './PropertyRow.tsx';
import { propertyCollection, useProperties } from './queries.ts';

function PropertyOptions({
  search,
  onSelect,
}: {
  search: string;
  onSelect: (propertyId: string) => void;
}): ReactElement {
  const state = useProperties(useDebouncedSearch(search));
  const { createId } = useServices();
  const createProperty = useCreateProperty();
  const { data: newName } = nameSchema.safeParse(search);

  function addProperty(name: string): void {
    const id = createId();
    if (createProperty(id, { name, geometry: null })) onSelect(id);
  }

  if (state.status !== 'ready') return <LoadFallback state={state} />;
  if (state.data.length === 0)
    return (
      <EmptyState
        icon={LandPlot}
        title="No properties found"
        message={
          newName
            ? `You can add “${newName}” now, and draw its outline later.`
            : 'Type a name above to add one.'
        }
        action={newName !== undefined && { label: 'Add this property', onPress: () => addProperty(newName) }}
      />
    );
  return (
    <>
      <Card>
        {state.data.map((property) => (
          <PropertyRow key={property.id} property={property} onPress={() => onSelect(property.id)} />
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

  function selectProperty(propertyId: string): void {
    setValue(propertyId);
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
