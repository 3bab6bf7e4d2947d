import type { ReactElement } from 'react';
import { BinForm } from './BinForm.tsx';

export function NewBinScreen(): ReactElement {
  return <BinForm />;
}
