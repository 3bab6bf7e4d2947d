import { DomainError } from '@airfield/domain/errors/DomainError';
import type { ImportReport } from '@airfield/domain/imports/schemas';
import { Piscina } from 'piscina';
import type { ImportTask, ImportTaskResult } from './importWorker.ts';

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 2048;
/** Long enough to keep the thread while a user corrects a preview. */
const WORKER_IDLE_TIMEOUT_MS = 60_000;

interface ImportWorkerPool {
  runTask: (task: ImportTask) => Promise<ImportReport>;
  stop: () => Promise<void>;
}

function translateWorkerError(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    ? new DomainError('import_too_large', `the import needs more than ${MAX_HEAP_MB} MB of memory`)
    : error;
}

export function createImportWorkerPool(): ImportWorkerPool {
  const workerPool = new Piscina<ImportTask, ImportTaskResult>({
    filename: new URL('importWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  return {
    async runTask(task) {
      const result = await workerPool.run(task).catch(translateWorkerError);
      if ('report' in result) return result.report;
      throw new DomainError(result.error.code, result.error.message, result.error.extensions);
    },
    stop: () => workerPool.destroy(),
  };
}
