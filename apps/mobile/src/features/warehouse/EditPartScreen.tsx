import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { PartForm } from './PartForm.tsx';
import { partCollection } from './queries.ts';

export function EditPartScreen(): ReactElement {
  return <RouteRecord collection={partCollection}>{(part) => <PartForm part={part} />}</RouteRecord>;
}
