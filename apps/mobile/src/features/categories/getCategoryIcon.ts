import Building from 'lucide-react-native/icons/building';
import Construction from 'lucide-react-native/icons/construction';
import Fence from 'lucide-react-native/icons/fence';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signpost from 'lucide-react-native/icons/signpost';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../ui/Icon.tsx';

const DEFAULT_CATEGORY_ICONS = new Map<string, IconComponent>([
  ['Buildings', Building],
  ['Electrical', Zap],
  ['Fencing', Fence],
  ['Fleet', Truck],
  ['Grounds', Sprout],
  ['Markings', PaintRoller],
  ['Navigational aids', RadioTower],
  ['Pavement', Construction],
  ['Signs', Signpost],
]);

export function getCategoryIcon(name: string): IconComponent {
  return DEFAULT_CATEGORY_ICONS.get(name) ?? Tag;
}
