import type { ReactElement } from 'react';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';

export function NotFoundScreen(): ReactElement {
  return <FallbackScreen title="Link" state={{ status: 'not_found' }} />;
}
