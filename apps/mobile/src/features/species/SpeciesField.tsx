import type { MediaFile } from '@airfield/domain/media/schemas';
import { describeDamageRate } from '@airfield/domain/species/format';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { Card } from '../../ui/Card.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { PickerButton } from '../../ui/form/PickerButton.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { useFlags } from '../system/queries.ts';
import { IdentificationCard } from './IdentificationCard.tsx';
import { useMostSeenSpecies, useSpecies } from './queries.ts';
import { SpeciesImage } from './SpeciesImage.tsx';
import { SpeciesPicker } from './SpeciesPicker.tsx';
import { SpeciesTileRow } from './SpeciesTileRow.tsx';

interface SpeciesFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Gets the last photo that the user had identified, when the picker closes. */
  onAddPhoto: (photo: MediaFile) => void;
}

/** Holds a species name. While empty, it offers the airport's most seen species in one tap. */
export function SpeciesField<Values extends FieldValues>({
  onAddPhoto,
  ...props
}: SpeciesFieldProps<Values>): ReactElement {
  const { value: name, setValue, isInvalid, frameProps } = useField<Values, string | null>(props);
  const { catalogSpecies } = useSpecies(name);
  const mostSeenNames = useMostSeenSpecies().map((species) => species.name);
  const identifier = useServices().createSpeciesIdentifier(useAccount().api, useFlags());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [photo, setPhoto] = useState<MediaFile | null>(null);

  function closePicker(): void {
    if (photo) onAddPhoto(photo);
    setPhoto(null);
    setIsPickerOpen(false);
  }

  function selectSpecies(newName: string): void {
    setValue(newName);
    closePicker();
  }

  return (
    <FieldFrame {...frameProps} onClear={name ? () => setValue(null) : undefined}>
      {name ? (
        <Card>
          <ListRow
            title={name}
            subtitle={catalogSpecies && describeDamageRate(catalogSpecies.damageRate)}
            leading={<SpeciesImage name={name} width={56} />}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      ) : (
        <>
          {mostSeenNames.length > 0 && <SpeciesTileRow names={mostSeenNames} onSelect={setValue} />}
          <PickerButton
            label={props.label}
            text={null}
            placeholder={identifier ? 'Search or use a photo' : 'Search all species'}
            icon={Search}
            isInvalid={isInvalid}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {isPickerOpen && (
        <ModalScreen title="Choose species" onClose={closePicker}>
          <SpeciesPicker
            header={
              identifier ? (
                <IdentificationCard
                  identifier={identifier}
                  onPickPhoto={setPhoto}
                  onConfirm={selectSpecies}
                />
              ) : undefined
            }
            onSelect={selectSpecies}
          />
        </ModalScreen>
      )}
    </FieldFrame>
  );
}
