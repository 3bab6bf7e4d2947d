import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon.tsx';
import { useIsNarrowScreen } from './useIsNarrowScreen.ts';

/** Marks a row that opens a screen. On a narrow screen the row's text takes its width. */
export function RowChevron(): ReactElement | null {
  return useIsNarrowScreen() ? null : <Icon icon={ChevronRight} size={18} color="textSecondary" />;
}
