import { DomainError } from '@airfield/domain/errors/DomainError';
import type { ImportReport } from '@airfield/domain/imports/schemas';
import { connectDatabase } from '../../database/connectDatabase.ts';
import type { MemberContext } from '../../database/context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { runImport, type ImportJob } from './runImport.ts';

export interface ImportTask extends Pick<MemberContext, 'airportId' | 'timezone' | 'now' | 'userId'> {
  databaseUrl: string;
  job: ImportJob;
}

/** A thrown DomainError would lose its class and fields between threads. */
export type ImportTaskResult =
  { report: ImportReport } | { error: Pick<DomainError, 'code' | 'message' | 'extensions'> };

/** The worker has a connection of its own, so that no rows are copied to the main thread. */
export default async function runImportTask(task: ImportTask): Promise<ImportTaskResult> {
  const { databaseUrl, job, userId, ...context } = task;
  const { database } = connectDatabase(databaseUrl);
  try {
    const report = await runTransaction(database, { actorId: userId, now: context.now }, (transaction) =>
      runImport({ ...context, database: transaction }, job),
    );
    return { report };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { error: { code: error.code, message: error.message, extensions: error.extensions } };
  } finally {
    await database.destroy();
  }
}
