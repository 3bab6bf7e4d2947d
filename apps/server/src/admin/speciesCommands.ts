import { Option, type Command } from 'commander';
import { downloadModels, downloadPhotos } from '../features/species/downloadSpeciesData.ts';
import { MODEL_FILES } from '../features/species/modelFiles.ts';
import { PHOTO_SOURCES } from '../features/species/photoSources.ts';

const MODELS_URL =
  'https://raw.githubusercontent.com/google-coral/test_data/104342d2d3480b3e66203073dac24f4e2dbb4c41';
const PHOTOS_URL = 'https://commons.wikimedia.org/wiki/Special:FilePath';

interface DownloadOptions {
  directory: string;
  modelsUrl: string;
  photosUrl: string;
}

async function downloadSpeciesData({ directory, modelsUrl, photosUrl }: DownloadOptions): Promise<void> {
  await downloadModels(directory, modelsUrl, Object.values(MODEL_FILES));
  console.log('The models are downloaded and their checksums match.');

  const failureMessages = await downloadPhotos(directory, photosUrl, PHOTO_SOURCES);
  const photoCount = PHOTO_SOURCES.length - failureMessages.length;
  console.log(
    `${photoCount} of ${PHOTO_SOURCES.length} reference photos are in ${directory}. Restart the server.`,
  );
  if (failureMessages.length > 0)
    throw new Error(['Run the command again to retry these photos:', ...failureMessages].join('\n  '));
}

export function registerSpeciesCommands(program: Command): void {
  program
    .command('download-species-data')
    .description('download the identification models and reference photos; needs no database')
    .addOption(new Option('--directory <path>').env('SPECIES_DATA_DIRECTORY').makeOptionMandatory())
    .option('--models-url <url>', 'a mirror of the model files', MODELS_URL)
    .option('--photos-url <url>', 'a mirror of the photo files', PHOTOS_URL)
    .action(downloadSpeciesData);
}
