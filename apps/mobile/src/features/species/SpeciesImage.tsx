import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column } from '../../ui/layout.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { useImageUri, useRecordFiles } from '../media/queries.ts';
import { useSpecies } from './queries.ts';
import { useReferencePhotoUri } from './referencePhotos.ts';
import { SILHOUETTES } from './silhouettes.ts';

function Photo({ uri }: { uri: string | undefined }): ReactElement | null {
  return uri ? <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} /> : null;
}

function AirportPhoto({ mediaId }: { mediaId: string }): ReactElement {
  return <Photo uri={useImageUri(mediaId, 'thumbnail').source} />;
}

interface SpeciesImageProps {
  name: string | null;
  width?: DimensionValue;
  aspectRatio?: number;
}

/** The reference photo, or else the airport's own, over the silhouette of the species' group. */
export function SpeciesImage({ name, width = 48, aspectRatio = 1 }: SpeciesImageProps): ReactElement {
  const colors = useColors();
  const { code, group, airportSpecies, usage } = useSpecies(name);
  const referenceUri = useReferencePhotoUri(code);
  const attachedPhoto = useRecordFiles(...(airportSpecies ? [airportSpecies] : [])).find(
    ({ kind }) => kind === 'photo',
  );
  // One unidentified bird's photo does not depict the next.
  const mediaId = attachedPhoto?.id ?? (group === 'unknown' ? null : usage?.photoMediaId);
  const { tone, path } = SILHOUETTES[group];

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.frame, { width, aspectRatio, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Svg viewBox="0 0 512 512" width="66%" height="66%">
        <Path d={path} fill={colors[tone]} />
      </Svg>
      {mediaId && !referenceUri ? <AirportPhoto mediaId={mediaId} /> : <Photo uri={referenceUri} />}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.control, overflow: 'hidden' } });
