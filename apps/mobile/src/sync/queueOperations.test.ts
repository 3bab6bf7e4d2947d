import { getChangedFields } from './fields.ts';
import { getUnblockedMutations } from './queuedMutation.ts';
import { addMutation, completeMutation } from './queueOperations.ts';

function createMutation(id, fields = {}) {
  return {
    id,
    recordId: 'task-1',
    method: 'PATCH',
    path: '/tasks/task-1',
    version: 1,
    body: {},
    changes: [],
    status: 'pending',
    wasSent: false,
    ...fields,
  };
}

it('combines consecutive unsent edits, merging answers by key', () => {
  const queue = addMutation(
    [createMutation('a', { body: { answers: { first: 1 } } })],
    createMutation('b', { body: { answers: { second: 2 } } }),
  );

  expect(queue).toMatchObject([{ body: { answers: { first: 1, second: 2 } } }]);
});

it('never changes a mutation that was sent', () => {
  const sentMutation = createMutation('a', { wasSent: true });

  expect(addMutation([sentMutation], createMutation('b'))[0]).toBe(sentMutation);
});

it('puts a corrected request in the position of the rejected one', () => {
  const rejectedMutation = createMutation('a', { status: 'rejected', wasSent: true, body: { title: '' } });

  const queue = addMutation(
    [rejectedMutation, createMutation('b', { method: 'POST' })],
    createMutation('c', { body: { title: 'Valid' } }),
  );

  expect(queue.map(({ id }) => id)).toEqual(['c', 'b']);
});

it('keeps a rejected edit whose input a later edit does not restate', () => {
  const rejectedMutation = createMutation('a', {
    status: 'rejected',
    wasSent: true,
    body: { title: 'My title' },
  });

  expect(addMutation([rejectedMutation], createMutation('b', { body: { status: 'done' } }))).toHaveLength(2);
});

it('advances the version of later mutations of the same record only', () => {
  const queue = [createMutation('a'), createMutation('b'), createMutation('c', { recordId: 'task-2' })];

  expect(completeMutation(queue, queue[0], 2)).toMatchObject([
    { id: 'b', version: 2 },
    { id: 'c', version: 1 },
  ]);
});

it('blocks only the mutations that touch or depend on a failed record', () => {
  const queue = [
    createMutation('failed', { status: 'conflict' }),
    createMutation('same record'),
    createMutation('dependent', { recordId: 'task-2', dependencyIds: ['task-1'] }),
    createMutation('after dependent', { recordId: 'task-2' }),
    createMutation('unrelated', { recordId: 'task-3' }),
  ];

  expect(getUnblockedMutations(queue)).toMatchObject([{ id: 'unrelated' }]);
});

it('sends only changed fields, and null for a cleared key', () => {
  const record = { title: 'Same', priority: 'low', custom: { kept: 1, cleared: 2 } };

  expect(getChangedFields(record, { title: 'Same', priority: 'high', custom: { kept: 1 } })).toEqual({
    priority: 'high',
    custom: { cleared: null },
  });
});
