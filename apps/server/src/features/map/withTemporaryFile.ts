import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `run` with an unused file path, and deletes the file afterwards. */
export async function withTemporaryFile<Result>(run: (filePath: string) => Promise<Result>): Promise<Result> {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'airfield-'));
  return await run(path.join(directory.path, 'file'));
}
