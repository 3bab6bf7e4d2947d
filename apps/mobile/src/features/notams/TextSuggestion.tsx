import { SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { parseNotamText } from '@airfield/domain/notams/parseNotamText';
import type { NotamFields } from '@airfield/domain/notams/schemas';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { compact, isSubset } from 'es-toolkit/array';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { getChangedFields } from '../../sync/fields.ts';
import { Banner } from '../../ui/Banner.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useLayerAssets } from '../assets/catalog.ts';

interface TextSuggestionProps {
  fields: NotamFields;
  onAccept: (fields: Partial<NotamFields>) => void;
}

/** Replaces `assetIds` and `closesSurfaces` together, so that a closure never spreads to another surface. */
function suggestFields(fields: NotamFields, statedFields: Partial<NotamFields>): Partial<NotamFields> {
  const { assetIds = [], closesSurfaces = false, ...otherFields } = statedFields;
  const hasStatedSurfaces = isSubset(fields.assetIds, assetIds) && (fields.closesSurfaces || !closesSurfaces);
  return hasStatedSurfaces ? otherFields : { ...otherFields, assetIds, closesSurfaces };
}

/** Offers what the NOTAM's text states, for as long as the other fields differ from it. */
export function TextSuggestion({ fields, onAccept }: TextSuggestionProps): ReactElement | null {
  const clock = useAirportClock();
  const surfaces = useLayerAssets(SURFACE_LAYER_NAMES);
  const statedFields = parseNotamText(fields.text, surfaces);
  const suggestedFields = suggestFields(fields, statedFields);
  if (Object.keys(getChangedFields(fields, suggestedFields)).length === 0) return null;

  const { number, assetIds = [], closesSurfaces, startsAt, endsAt } = statedFields;
  const surfaceName = surfaces.find(({ id }) => assetIds.includes(id))?.name;
  const lines = compact([
    closesSurfaces ? `${surfaceName} closed` : surfaceName,
    number && `Number ${number}`,
    startsAt && `Starts ${formatDayAndTime(startsAt, clock)}`,
    endsAt && `Ends ${formatDayAndTime(endsAt, clock)}`,
  ]);
  return (
    <Banner
      icon={WandSparkles}
      tone="primary"
      title="Found in the text"
      message={lines.join('\n')}
      action={<TextButton label="Fill in" onPress={() => onAccept(suggestedFields)} />}
    />
  );
}
