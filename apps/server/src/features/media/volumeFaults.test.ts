import { uploadMedia } from '@airfield/testing/factories/media';
import { createTask } from '@airfield/testing/factories/tasks';
import { it } from '@airfield/testing/server/fixtures';
import { expect, vi } from 'vitest';

it.for(['ENOSPC', 'EROFS'])(
  'answers %s from the media volume with an error that clients retry',
  async (code, { server, airport }) => {
    const task = await createTask(airport);
    vi.spyOn(server.services.mediaStore, 'moveFile').mockRejectedValueOnce(
      Object.assign(new Error(code), { code }),
    );

    await expect(uploadMedia(airport.manager, { entity: 'task', entityId: task.id })).rejects.toMatchObject({
      status: 507,
      code: 'storage_unavailable',
    });
  },
);
