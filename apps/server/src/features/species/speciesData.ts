import { existsSync } from 'node:fs';
import type { Suggestion } from '@airfield/domain/species/schemas';
import { Piscina } from 'piscina';
import type { ClassificationTask } from './classifierWorker.ts';
import { getModelPath, MODEL_FILES } from './modelFiles.ts';
import { readReferencePhotos, type ReferencePhoto } from './referencePhotos.ts';

/** An idle worker thread exits after this, which frees the models' memory. */
const WORKER_IDLE_TIMEOUT_MS = 60 * 60_000;

interface SpeciesClassifier {
  /** `imagePath` is an upright JPEG. Returns suggestions in descending order of confidence. */
  classifyImage: (imagePath: string) => Promise<Suggestion[]>;
  stop: () => Promise<void>;
}

export interface SpeciesData {
  /** Null without the models. */
  speciesClassifier: SpeciesClassifier | null;
  referencePhotos: ReferencePhoto[];
}

function createSpeciesClassifier(dataDirectory: string): SpeciesClassifier {
  const workerPool = new Piscina<ClassificationTask, Suggestion[]>({
    filename: new URL('classifierWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  return {
    classifyImage: (imagePath) => workerPool.run({ dataDirectory, imagePath }),
    stop: () => workerPool.destroy(),
  };
}

/** `dataDirectory` may be unset, absent or incomplete. */
export async function openSpeciesData(dataDirectory: string | undefined): Promise<SpeciesData> {
  if (!dataDirectory) return { speciesClassifier: null, referencePhotos: [] };

  const hasModels = Object.values(MODEL_FILES).every((file) => existsSync(getModelPath(dataDirectory, file)));
  return {
    speciesClassifier: hasModels ? createSpeciesClassifier(dataDirectory) : null,
    referencePhotos: await readReferencePhotos(dataDirectory),
  };
}
