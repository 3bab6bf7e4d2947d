import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { getFileSizeError, MAX_FILE_BYTES } from '@airfield/domain/media/rules';

const STALL_TIMEOUT_MS = 120_000;

function assertFileSize(sizeBytes: number): void {
  const code = getFileSizeError(sizeBytes);
  if (code) throw new DomainError(code, `the body has ${sizeBytes} bytes; expected 1 to ${MAX_FILE_BYTES}`);
}

/** Streams a request body to `filePath`, and returns its size in bytes. */
export async function receiveFile(body: IncomingMessage, filePath: string): Promise<number> {
  const declaredLength = body.headers['content-length'];
  if (declaredLength !== undefined) assertFileSize(Number(declaredLength));

  let sizeBytes = 0;
  const stallTimer = setTimeout(() => body.destroy(), STALL_TIMEOUT_MS);

  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would close the socket before the client has the error response.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      stallTimer.refresh();
      sizeBytes += chunk.length;
      assertFileSize(sizeBytes);
      yield chunk;
    }
  }

  try {
    await pipeline(readChunks, createWriteStream(filePath, { flush: true }));
  } catch (error) {
    if (body.readableAborted)
      throw new DomainError('invalid_input', `the body was interrupted after ${sizeBytes} bytes`);
    body.resume();
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
  assertFileSize(sizeBytes);
  return sizeBytes;
}
