import type { Notam, NotamFields } from '@airfield/domain/notams/schemas';
import { compact, uniq } from 'es-toolkit/array';
import { useMembership } from '../../sync/airportContext.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useAssetLookup } from '../assets/catalog.ts';
import { notamCollection } from './queries.ts';

interface NotamMutations {
  createNotam: (id: string, fields: NotamFields) => boolean;
  editNotam: (notam: Notam, fields: NotamFields) => boolean;
  cancelNotam: (notam: Notam) => boolean;
}

function listDependencyIds({ discrepancyId, assetIds }: NotamFields): string[] {
  return compact([discrepancyId, ...assetIds]);
}

export function useNotamMutations(): NotamMutations {
  const { userId } = useMembership();
  const getAsset = useAssetLookup();
  const { createRecord, updateRecord, performAction } = useRecordMutations(notamCollection);

  function listSurfaceNames({ assetIds }: NotamFields): string[] {
    return uniq(compact(assetIds.map((id) => getAsset(id)?.name)));
  }

  return {
    createNotam: (id, fields) =>
      createRecord(
        { id, ...fields },
        { surfaceNames: listSurfaceNames(fields), cancelledAt: null, cancelledBy: null },
        { dependencyIds: listDependencyIds(fields) },
      ),

    editNotam: (notam, fields) =>
      updateRecord(notam, fields, {
        dependencyIds: listDependencyIds(fields),
        sideEffects: [
          {
            type: 'update',
            entity: 'notam',
            recordId: notam.id,
            fields: { surfaceNames: listSurfaceNames(fields) },
          },
        ],
      }),

    cancelNotam: (notam) =>
      performAction(notam, 'cancel', {
        label: 'Cancel NOTAM',
        confirmation: 'Cancellation recorded',
        optimisticFields: { cancelledAt: new Date().toISOString(), cancelledBy: userId },
      }),
  };
}
