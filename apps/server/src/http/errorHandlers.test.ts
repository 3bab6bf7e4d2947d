import { randomUUID } from 'node:crypto';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createTask } from '@airfield/testing/factories/tasks';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('names each invalid field', async ({ airport }) => {
  await expect(createTask(airport, { title: ' ' })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_input',
    errors: { title: 'Enter a title.' },
  });
});

it.for([
  ['a NUL character', { title: 'a\u0000b' }],
  ['the year 0', { dueAt: '0000-01-01T00:00:00Z' }],
])('answers 400 for %s, which PostgreSQL cannot store', async ([, fields], { airport }) => {
  await expect(createTask(airport, fields)).rejects.toMatchObject({ status: 400 });
});

it.for([
  'tasks?cursor=abc',
  `tasks?cursor=${btoa('["x","y"]')}`,
  'tasks?limit=201',
  'tasks/1',
  '/airports/1/tasks',
  'tasks/%E0%A4',
])('answers 400 for GET %s', async (path, { airport }) => {
  await expect(airport.manager.get(path)).rejects.toMatchObject({ status: 400 });
});

it('answers 400 for a reference to a missing record', async ({ airport }) => {
  await expect(reportDiscrepancy(airport, { assetId: randomUUID() })).rejects.toMatchObject({
    code: 'invalid_reference',
  });
});

it('answers 409 for a client-made id that is taken', async ({ airport }) => {
  const task = await createTask(airport);

  await expect(createTask(airport, { id: task.id })).rejects.toMatchObject({
    status: 409,
    code: 'already_exists',
  });
});

it('answers 413 for a body over 1 MiB', async ({ server, airport }) => {
  const response = await server.fastify.inject({
    method: 'POST',
    url: `/airports/${airport.id}/tasks`,
    headers: { authorization: `Bearer ${airport.manager.tokens.accessToken}` },
    body: { title: 'x'.repeat(1024 * 1024) },
  });

  expect(response.json()).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('answers 400 for an instant whose year has five digits in UTC', async ({ airport }) => {
  await expect(createTask(airport, { dueAt: '9999-12-31T23:59:59-12:00' })).rejects.toMatchObject({
    status: 400,
    errors: { dueAt: 'Use a year from 1900 to 2999.' },
  });
});
