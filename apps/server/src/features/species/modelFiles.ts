import path from 'node:path';

export interface ModelFile {
  name: string;
  sha256: string;
}

/** Quantized MobileNet V2 models from github.com/google-coral/test_data. */
export const MODEL_FILES = {
  birdModel: {
    name: 'mobilenet_v2_1.0_224_inat_bird_quant.tflite',
    sha256: '350fcd8cf1df1560060d464595dfed8b174b05792788052896004848d9ad04f9',
  },
  birdLabels: {
    name: 'inat_bird_labels.txt',
    sha256: 'a16108dfe3f8daff015b87a97ab6a17e717b9b1bccd719f6d8f747746d7b9277',
  },
  imageNetModel: {
    name: 'mobilenet_v2_1.0_224_quant.tflite',
    sha256: '7aad0c74c5e3c06e5eb3c827e13304fdd68a83da6087d92ee169c24ff9fd4776',
  },
} satisfies Record<string, ModelFile>;

export function getModelPath(dataDirectory: string, { name }: ModelFile): string {
  return path.resolve(dataDirectory, 'models', name);
}
