import type { WildlifeEventType } from '@airfield/domain/wildlife/schemas';
import Bird from 'lucide-react-native/icons/bird';
import Plane from 'lucide-react-native/icons/plane';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export const EVENT_APPEARANCES: Record<WildlifeEventType, { icon: IconComponent; tone: Tone }> = {
  sighting: { icon: Bird, tone: 'primary' },
  strike: { icon: Plane, tone: 'danger' },
};
