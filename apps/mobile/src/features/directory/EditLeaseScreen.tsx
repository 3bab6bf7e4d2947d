import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { LeaseForm } from './LeaseForm.tsx';
import { leaseCollection } from './queries.ts';

export function EditLeaseScreen(): ReactElement {
  return <RouteRecord collection={leaseCollection}>{(lease) => <LeaseForm lease={lease} />}</RouteRecord>;
}
