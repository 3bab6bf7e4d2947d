import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, utimes } from 'node:fs/promises';
import path from 'node:path';
import { getMediaPath, MAX_FILE_BYTES } from '@airfield/domain/media/rules';
import { PHOTO_BYTES, uploadMedia } from '@airfield/testing/factories/media';
import { createTask } from '@airfield/testing/factories/tasks';
import { it } from '@airfield/testing/server/fixtures';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { applyTimeBasedRules } from '../../jobs/timeBasedRules.ts';

const SVG_BYTES = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const VIDEO = { mime: 'video/mp4', bytes: Buffer.from('0123456789') };

async function createTarget(airport) {
  return { entity: 'task', entityId: (await createTask(airport)).id };
}

function putStream(client, body, signal) {
  return client.fetch(getMediaPath(client.airportId, randomUUID()), {
    method: 'PUT',
    headers: { 'content-type': 'video/mp4' },
    body,
    duplex: 'half',
    signal,
  });
}

function listTemporaryFiles(server) {
  return readdir(path.join(server.mediaDirectory, 'temporary'));
}

describe('an upload', () => {
  it('is stored under its key', async ({ server, airport }) => {
    const { id } = await uploadMedia(airport.field);

    expect(await readFile(path.join(server.mediaDirectory, 'airport', airport.id, id))).toEqual(PHOTO_BYTES);
  });

  it('is listed on its record without raising the version', async ({ airport }) => {
    const target = await createTarget(airport);

    const { id } = await uploadMedia(airport.supervisor, { ...target, fileName: 'gate.png' });

    expect(await airport.manager.list('tasks')).toMatchObject([
      { version: 1, media: [{ id, kind: 'photo', fileName: 'gate.png' }] },
    ]);
  });

  it('is stored once when it is repeated', async ({ airport }) => {
    const upload = { ...(await createTarget(airport)), id: randomUUID() };

    await Promise.all([uploadMedia(airport.supervisor, upload), uploadMedia(airport.supervisor, upload)]);

    expect(await airport.manager.list('tasks')).toMatchObject([{ media: [{ id: upload.id }] }]);
  });

  it("cannot take a colleague's media id", async ({ airport }) => {
    const { id } = await uploadMedia(airport.field);

    await expect(uploadMedia(airport.manager, { id })).rejects.toMatchObject({ code: 'already_exists' });
  });

  it('keeps a JSON body as a file', async ({ airport }) => {
    const { key } = await uploadMedia(airport.field, {
      mime: 'application/json',
      bytes: Buffer.from('{ "a"'),
    });

    expect(await (await airport.field.fetch(`/media/${key}`)).text()).toBe('{ "a"');
  });

  it('stores no file when it is interrupted', async ({ server, airport }) => {
    const abortController = new AbortController();
    const endlessBody = new ReadableStream({
      start: (controller) => controller.enqueue(new Uint8Array(1024)),
    });
    putStream(airport.field, endlessBody, abortController.signal).catch(() => undefined);
    await expect.poll(() => listTemporaryFiles(server), { timeout: 10_000 }).toHaveLength(1);

    abortController.abort();

    await expect.poll(() => listTemporaryFiles(server), { timeout: 10_000 }).toEqual([]);
    expect(existsSync(path.join(server.mediaDirectory, 'airport', airport.id))).toBe(false);
  });

  it('that a killed process left is deleted after a day', async ({ server }) => {
    const uploadDirectory = path.join(server.mediaDirectory, 'temporary', 'upload-old');
    await mkdir(uploadDirectory);
    await utimes(uploadDirectory, 0, 0);

    await applyTimeBasedRules(server.services, server.fastify.log);

    expect(existsSync(uploadDirectory)).toBe(false);
  });
});

describe('limits', () => {
  it.for([
    [0, 'file_empty'],
    [MAX_FILE_BYTES + 1, 'file_too_large'],
  ])('refuse %i bytes with %s', async ([sizeBytes, code], { airport }) => {
    await expect(uploadMedia(airport.field, { bytes: new Uint8Array(sizeBytes) })).rejects.toMatchObject({
      code,
    });
  });

  it('refuse an oversized body that declares no length', async ({ airport }) => {
    const response = await putStream(
      airport.field,
      ReadableStream.from([new Uint8Array(MAX_FILE_BYTES + 1)]),
    );

    expect(response.status).toBe(413);
  });

  it('accept exactly 20 of 21 concurrent files', async ({ airport }) => {
    const target = await createTarget(airport);

    const results = await Promise.allSettled(
      Array.from({ length: 21 }, () => uploadMedia(airport.supervisor, target)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'media_limit_reached' } },
    ]);
  });
});

describe('a download', () => {
  it('serves a range', async ({ airport }) => {
    const { key } = await uploadMedia(airport.field, VIDEO);

    const response = await airport.field.fetch(`/media/${key}`, { headers: { range: 'bytes=2-4' } });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  it.for([
    ['content-type', 'video/mp4'],
    ['cache-control', 'private, no-store'],
  ])('of a range has the header %s: %s', async ([name, expectedValue], { airport }) => {
    const { key } = await uploadMedia(airport.field, VIDEO);

    const response = await airport.field.fetch(`/media/${key}`, { headers: { range: 'bytes=2-4' } });

    expect(response.headers.get(name)).toBe(expectedValue);
  });

  it('refuses a range beyond the end', async ({ airport }) => {
    const { key } = await uploadMedia(airport.field, VIDEO);

    const response = await airport.field.fetch(`/media/${key}`, { headers: { range: 'bytes=50-60' } });

    expect(response.status).toBe(416);
  });

  it.for(['text/html', 'image/svg+xml', 'image/png'])(
    'of markup declared as %s is never a page',
    async (mime, { airport }) => {
      const { key } = await uploadMedia(airport.field, { mime, bytes: SVG_BYTES, fileName: 'page' });

      const response = await airport.field.fetch(`/media/${key}`);

      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  it('encodes the file name in its header', async ({ airport }) => {
    const { key } = await uploadMedia(airport.field, { fileName: '滑\r\n走.png' });

    const response = await airport.field.fetch(`/media/${key}`);

    expect(response.headers.get('content-disposition')).toContain(encodeURIComponent('滑\r\n走.png'));
  });
});

describe('a 1280 × 640 photo with an EXIF rotation of 90°', () => {
  async function uploadRotatedPhoto(airport) {
    const bytes = await sharp({ create: { width: 1280, height: 640, channels: 3, background: 'gray' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    return uploadMedia(airport.field, { mime: 'image/jpeg', bytes });
  }

  it('has its rotated size', async ({ airport }) => {
    expect(await uploadRotatedPhoto(airport)).toMatchObject({ width: 640, height: 1280 });
  });

  it('has a rotated thumbnail', async ({ airport }) => {
    const { key } = await uploadRotatedPhoto(airport);

    const response = await airport.field.fetch(`/media/${key}/thumbnail`);
    expect(await sharp(await response.bytes()).metadata()).toMatchObject({ width: 320, height: 640 });
  });
});

describe('a thumbnail', () => {
  it("is made from the frame that a video's uploader sends", async ({ airport }) => {
    const { key } = await uploadMedia(airport.field, VIDEO);

    await airport.field.fetch(`/media/${key}/thumbnail`, { method: 'PUT', body: PHOTO_BYTES });

    const response = await airport.field.fetch(`/media/${key}/thumbnail`);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });
});
