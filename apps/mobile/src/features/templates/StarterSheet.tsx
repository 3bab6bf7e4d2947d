import { STARTER_TEMPLATES } from '@airfield/domain/templates/starterTemplates';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';

const ROUTE_OPTIONS = [
  {
    value: '/templates/new',
    label: 'Blank template',
    description: 'Add your own fields',
    leading: <IconTile icon={Plus} />,
  },
  ...STARTER_TEMPLATES.map(({ template, description }, index) => ({
    value: `/templates/new?starterIndex=${index}`,
    label: template.name,
    description,
    leading: <IconTile icon={ClipboardList} tone="neutral" />,
  })),
];

interface StarterSheetProps {
  /** Called with the route of the chosen starter's form. */
  openRoute: (route: string) => void;
  onClose: () => void;
}

export function StarterSheet({ openRoute, onClose }: StarterSheetProps): ReactElement {
  return <OptionSheet title="Start from" options={ROUTE_OPTIONS} onSelect={openRoute} onClose={onClose} />;
}
