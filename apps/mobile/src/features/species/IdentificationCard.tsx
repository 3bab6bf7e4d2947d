import type { MediaFile } from '@airfield/domain/media/schemas';
import { formatPercentage } from '@airfield/domain/species/format';
import { isConfident } from '@airfield/domain/species/rules';
import type { Suggestion } from '@airfield/domain/species/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors.ts';
import type { SpeciesIdentifier } from '../../platform/speciesServices.ts';
import { useIsOffline } from '../../sync/accountContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { MediaImage } from '../media/MediaImage.tsx';
import { useUploadPrivateFile } from '../media/mutations.ts';
import { useMediaPicker } from '../media/useMediaPicker.tsx';
import { SpeciesImage } from './SpeciesImage.tsx';

const PHOTO_SIZE = 60;

type Identification = UseMutationResult<Suggestion[], Error, MediaFile>;

function describeOutcome({ data: suggestions, error }: Identification): { title: string; subtitle: string } {
  if (error) return { title: 'Could not identify', subtitle: getErrorMessage(error) };
  if (!suggestions) return { title: 'Identifying…', subtitle: 'This takes a moment.' };
  return isConfident(suggestions)
    ? { title: 'From your photo', subtitle: 'Confirm the right species.' }
    : { title: 'Not sure', subtitle: 'Crop closer to the animal, or choose below.' };
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  onConfirm: (name: string) => void;
}

function SuggestionRow({ suggestion, onConfirm }: SuggestionRowProps): ReactElement {
  const { species, confidence } = suggestion;
  return (
    <ListRow
      title={species}
      subtitle={`${formatPercentage(confidence)} match`}
      leading={<SpeciesImage name={species} width={44} />}
      trailing={
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm ${species}`}
          variant={isConfident([suggestion]) ? 'tinted' : 'muted'}
          isCompact
          onPress={() => onConfirm(species)}
        />
      }
    />
  );
}

interface IdentificationCardProps {
  identifier: SpeciesIdentifier;
  onPickPhoto: (photo: MediaFile) => void;
  onConfirm: (name: string) => void;
}

export function IdentificationCard({
  identifier,
  onPickPhoto,
  onConfirm,
}: IdentificationCardProps): ReactElement {
  const isOffline = useIsOffline();
  const uploadPrivateFile = useUploadPrivateFile();
  const identification: Identification = useMutation({
    mutationFn: async (file) => identifier.identify((await uploadPrivateFile(file)).id),
    onMutate: (file) => onPickPhoto(file),
  });
  const { openPicker, pickerSheet } = useMediaPicker({
    maxCount: 1,
    isPhotoOnly: true,
    allowsCropping: true,
    onPick: ([file]) => file && identification.mutate(file),
  });
  const { variables: photo, data: suggestions } = identification;

  function renderPhotoAction(file: MediaFile): ReactElement {
    if (identification.isPending) return <ActivityIndicator aria-hidden />;
    if (identification.isError)
      return <TextButton label="Retry" onPress={() => identification.mutate(file)} />;
    return <IconButton icon={Camera} label="Use another photo" color="primary" onPress={openPicker} />;
  }

  return (
    <View style={styles.container}>
      <Card>
        {photo ? (
          <View aria-live="polite">
            <ListRow
              {...describeOutcome(identification)}
              leading={<MediaImage mediaId={photo.id} style={styles.photo} />}
              trailing={renderPhotoAction(photo)}
            />
          </View>
        ) : (
          <ListRow
            title="Identify from a photo"
            subtitle={isOffline ? 'Needs a connection. Choose below.' : 'Crop close to the animal.'}
            leading={<IconTile icon={Camera} tone={isOffline ? 'neutral' : 'primary'} size={PHOTO_SIZE} />}
            onPress={isOffline ? undefined : openPicker}
          />
        )}
        {suggestions?.map((suggestion) => (
          <SuggestionRow key={suggestion.species} suggestion={suggestion} onConfirm={onConfirm} />
        ))}
        {suggestions && (
          <Text variant="caption" style={styles.identifierName}>
            {identifier.name}
          </Text>
        )}
      </Card>
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.control },
  identifierName: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
