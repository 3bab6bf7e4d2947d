import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

export const INPUT_SIZE = 224;
/** The models' uint8 outputs are probabilities in steps of 1/256. */
const OUTPUT_SCALE = 1 / 256;

/** Takes INPUT_SIZE × INPUT_SIZE RGB pixels, and returns the probability of each class. */
export type ImageModel = (pixels: Uint8Array<ArrayBuffer>) => Promise<number[]>;

/** LiteRT's Emscripten loader is a CommonJS script inside an ES module package, so `require` cannot load it. */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(`${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`, [
    'require',
    '__dirname',
  ]) as (require: NodeJS.Require, directory: string) => unknown;
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(createRequire(scriptPath), path.dirname(scriptPath)),
  });
}

/** Defines the Web Worker globals that LiteRT needs, so call it only in a worker thread. */
export async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(fileURLToPath(new URL('../wasm', import.meta.resolve('@litertjs/core'))));
}

export async function loadImageModel(modelPath: string): Promise<ImageModel> {
  const model = await loadAndCompile(await readFile(modelPath), { accelerator: 'wasm' });

  return async (pixels) => {
    // Tensors live in WebAssembly memory, which is not garbage collected.
    const input = new Tensor(pixels, [1, INPUT_SIZE, INPUT_SIZE, 3]);
    const [output] = await model.run(input).finally(() => input.delete());
    if (!output) throw new Error(`model ${modelPath} has no output tensor`);

    const probabilities = Array.from(output.toTypedArray(), (value) => value * OUTPUT_SCALE);
    output.delete();
    return probabilities;
  };
}
