import type { ReactElement } from 'react';
import { PartForm } from './PartForm.tsx';

export function NewPartScreen(): ReactElement {
  return <PartForm />;
}
