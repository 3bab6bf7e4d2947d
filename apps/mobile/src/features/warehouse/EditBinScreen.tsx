import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { BinForm } from './BinForm.tsx';
import { binCollection } from './queries.ts';

export function EditBinScreen(): ReactElement {
  return <RouteRecord collection={binCollection}>{(bin) => <BinForm bin={bin} />}</RouteRecord>;
}
