import { readFile } from 'node:fs/promises';
import type { Suggestion } from '@airfield/domain/species/schemas';
import { memoize } from 'es-toolkit/function';
import sharp from 'sharp';
import { INPUT_SIZE, loadImageModel, startLiteRt, type ImageModel } from './liteRt.ts';
import { getModelPath, MODEL_FILES } from './modelFiles.ts';
import { parseBirdLabels, rankSuggestions } from './rankSuggestions.ts';

export interface ClassificationTask {
  dataDirectory: string;
  imagePath: string;
}

interface Models {
  runBirdModel: ImageModel;
  runImageNetModel: ImageModel;
  birdNames: (string | undefined)[];
}

const loadModels = memoize(async (dataDirectory: string): Promise<Models> => {
  await startLiteRt();
  return {
    runBirdModel: await loadImageModel(getModelPath(dataDirectory, MODEL_FILES.birdModel)),
    runImageNetModel: await loadImageModel(getModelPath(dataDirectory, MODEL_FILES.imageNetModel)),
    birdNames: parseBirdLabels(await readFile(getModelPath(dataDirectory, MODEL_FILES.birdLabels), 'utf8')),
  };
});

/** The worker thread's task handler. */
export default async function classifyImage({
  dataDirectory,
  imagePath,
}: ClassificationTask): Promise<Suggestion[]> {
  const { runBirdModel, runImageNetModel, birdNames } = await loadModels(dataDirectory);
  const pixels = new Uint8Array(await sharp(imagePath).resize(INPUT_SIZE, INPUT_SIZE).raw().toBuffer());
  return rankSuggestions(birdNames, await runBirdModel(pixels), await runImageNetModel(pixels));
}
