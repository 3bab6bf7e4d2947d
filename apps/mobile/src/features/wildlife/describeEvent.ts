import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import { formatAnimalCount } from '@airfield/domain/wildlife/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { DAMAGE_LABELS } from '@airfield/domain/wildlife/strikeSchemas';

/** "45 seen · Feeding", "2–10 struck · Minor damage", or an empty string. */
export function describeEvent(event: WildlifeEvent): string {
  const animalCount = formatAnimalCount(event);
  return joinDetails(
    animalCount && `${animalCount} ${event.type === 'strike' ? 'struck' : 'seen'}`,
    event.activity && capitalizeText(event.activity),
    event.damage && DAMAGE_LABELS[event.damage],
  );
}
