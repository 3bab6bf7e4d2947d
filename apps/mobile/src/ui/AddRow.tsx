import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Icon } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';

/** The last row of a Card, which adds another. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <ListRow
      title={label}
      titleColor="primary"
      leading={<Icon icon={Plus} color="primary" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
