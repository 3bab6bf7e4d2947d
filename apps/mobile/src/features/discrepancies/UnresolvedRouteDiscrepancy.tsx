import { isUnresolved } from '@airfield/domain/discrepancies/rules';
import { DISCREPANCY_STATUS_LABELS, type Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { ReactElement } from 'react';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import { LockedForm } from '../records/LockedForm.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { discrepancyCollection } from './queries.ts';

interface UnresolvedRouteDiscrepancyProps {
  title: string;
  children: (discrepancy: Discrepancy) => ReactElement;
}

/** Renders a form for the route's discrepancy, unless it has been converted, corrected or dismissed. */
export function UnresolvedRouteDiscrepancy({
  title,
  children,
}: UnresolvedRouteDiscrepancyProps): ReactElement {
  const changes = useOptimisticChanges('discrepancy');
  // The conversion form's own change applies while its screen is still closing.
  const isBeingConverted = ({ id }: Discrepancy): boolean =>
    changes.some(({ recordId, fields }) => recordId === id && fields.status === 'converted');

  return (
    <RouteRecord collection={discrepancyCollection} permission="inspection:manage">
      {(discrepancy) =>
        isUnresolved(discrepancy) || isBeingConverted(discrepancy) ? (
          children(discrepancy)
        ) : (
          <LockedForm
            title={title}
            heading={`Already ${DISCREPANCY_STATUS_LABELS[discrepancy.status].toLowerCase()}`}
            message="This discrepancy can no longer change. You can still add comments and files."
          />
        )
      }
    </RouteRecord>
  );
}
