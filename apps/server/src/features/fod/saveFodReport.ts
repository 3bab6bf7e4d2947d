import { getRemovedAt } from '@airfield/domain/fod/rules';
import type { FodReport, FodReportPatch, NewFodReport } from '@airfield/domain/fod/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { resolvePointName } from '../assets/resolvePointName.ts';
import { resolveCustomAnswers } from '../customFields/resolveCustomAnswers.ts';
import { getFodReport, lockFodReport } from './queries.ts';

export async function createFodReport(context: WriteContext, input: NewFodReport): Promise<FodReport> {
  const { id } = await context.database
    .insertInto('fodReports')
    .values({
      ...input,
      ...(await resolveCustomAnswers(context, 'fod', input.custom)),
      airportId: context.airportId,
      locationName: await resolvePointName(context, input.location),
      removedAt: getRemovedAt(input, context.now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getFodReport(context, id);
}

export async function editFodReport(
  context: WriteContext,
  id: string,
  patch: FodReportPatch,
): Promise<FodReport> {
  const report = await lockFodReport(context, id);
  assertVersion(report, patch.version);

  await context.database
    .updateTable('fodReports')
    .set({
      ...patch,
      ...(await resolveCustomAnswers(context, 'fod', patch.custom, report)),
      locationName: await resolvePointName(context, patch.location),
      removedAt: getRemovedAt({ ...report, ...patch }, context.now),
    })
    .where(isRecord(context, id))
    .execute();
  return getFodReport(context, id);
}
