import { FIELD_TYPE_LABELS, type FieldType, type FormField } from '@airfield/domain/forms/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import Spline from 'lucide-react-native/icons/spline';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import type { IconComponent } from '../../../ui/Icon.tsx';

export const FIELD_TYPES: Record<FieldType, { icon: IconComponent; description: string }> = {
  condition: { icon: ListTodo, description: 'Satisfactory, unsatisfactory or N/A' },
  yes_no: { icon: ToggleLeft, description: 'One tap, two answers' },
  text: { icon: Type, description: 'Remarks in their own words' },
  number: { icon: Hash, description: 'A count or a reading' },
  dropdown: { icon: List, description: 'One of a few options' },
  searchable_dropdown: { icon: Search, description: 'One from a long list' },
  date: { icon: Calendar, description: 'A day from the calendar' },
  photo: { icon: Camera, description: 'One or more photos' },
  annotation: { icon: PenLine, description: 'A photo with arrows and circles' },
  location: { icon: MapPin, description: 'A pin on the airfield map' },
  line_drawing: { icon: Spline, description: 'A path or zone on the airfield map' },
  section: { icon: Heading, description: 'Groups the fields under it' },
};

/** "Dropdown · Required" */
export function describeField({ type, required }: FormField): string {
  return joinDetails(FIELD_TYPE_LABELS[type], required && 'Required');
}
