import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { getFileSizeError, MAX_FILE_BYTES } from '@airfield/domain/media/rules';
import { debounce } from 'es-toolkit/function';

const STALL_TIMEOUT_MS = 120_000;

function assertFileSize(sizeBytes: number): void {
  const code = getFileSizeError(sizeBytes);
  if (code) throw new DomainError(code, `the body has ${sizeBytes} bytes; expected 1 to ${MAX_FILE_BYTES}`);
}

/** Frees a chunk's memory now. V8 otherwise lets about 64 MB of dead chunks accumulate before it collects them. */
function releaseChunk(chunk: Buffer<ArrayBuffer>): void {
  // A smaller chunk is a slice of a buffer that is shared.
  if (chunk.byteLength === chunk.buffer.byteLength) chunk.buffer.transfer(0);
}

/** Streams a request body to `filePath`, and returns its size in bytes. */
export async function receiveFile(body: IncomingMessage, filePath: string): Promise<number> {
  const declaredLength = body.headers['content-length'];
  if (declaredLength !== undefined) assertFileSize(Number(declaredLength));

  const file = await open(filePath, 'w');
  const restartStallTimeout = debounce(() => body.destroy(), STALL_TIMEOUT_MS);
  restartStallTimeout();
  let sizeBytes = 0;
  try {
    // Destroying the request would close the socket before the client has the error response.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<
      Buffer<ArrayBuffer>
    >) {
      restartStallTimeout();
      sizeBytes += chunk.length;
      assertFileSize(sizeBytes);
      await file.appendFile(chunk);
      releaseChunk(chunk);
    }
    await file.sync();
  } catch (error) {
    if (body.readableAborted)
      throw new DomainError('invalid_input', `the body was interrupted after ${sizeBytes} bytes`);
    body.resume();
    throw error;
  } finally {
    restartStallTimeout.cancel();
    await file.close();
  }
  assertFileSize(sizeBytes);
  return sizeBytes;
}
