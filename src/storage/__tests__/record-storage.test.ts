import * as v from 'valibot';

import { createMemoryStorage } from '@dev/stand-ins/memory-storage';

import { createRecordStorage } from '../record-storage';

function openNotes(storage = createMemoryStorage(), options = {}) {
  const problems = [];
  const records = createRecordStorage(storage, (problem) => problems.push(problem));
  const schema = v.object({ text: v.string() });
  const table = records.openTable({ name: 'notes', version: 1, schema, ...options });
  return { storage, records, table, problems };
}

it('reads a record back after a restart', async () => {
  const { table, storage } = openNotes();
  await table.writeRecord('a:b', { text: 'saved' });
  expect(await openNotes(storage).table.readAllRecords()).toEqual(
    new Map([['a:b', { text: 'saved' }]]),
  );
});

it('deletes a removed record from the disk', async () => {
  const { table, storage } = openNotes();
  await table.writeRecord('a', { text: 'saved' });
  await table.removeRecord('a');
  expect(storage.entries.size).toBe(0);
});

it.each(['{"text":', '{"text":7}', ''])('skips only the damaged record %j', async (json) => {
  const { table, storage, problems } = openNotes();
  storage.entries.set('notes:v1:bad', json).set('notes:v1:good', '{"text":"intact"}');
  expect([...(await table.readAllRecords()).keys()]).toEqual(['good']);
  expect(problems).toEqual(['damaged']);
});

it('reports a damaged record at one launch only', async () => {
  const { table, storage } = openNotes();
  storage.entries.set('notes:v1:bad', '{');
  await table.readAllRecords();
  const secondLaunch = openNotes(storage);
  await secondLaunch.table.readAllRecords();
  expect(secondLaunch.problems).toEqual([]);
});

it('reports records of a newer version', async () => {
  const { table, storage, problems } = openNotes();
  storage.entries.set('notes:v2:a', '{"body":"future"}');
  await table.readAllRecords();
  expect(problems).toEqual(['newerVersion']);
});

it('never overwrites a record of a newer version', async () => {
  const { table, storage } = openNotes();
  storage.entries.set('notes:v2:a', '{"body":"future"}');
  await table.writeRecord('a', { text: 'current' });
  expect(storage.entries.get('notes:v2:a')).toBe('{"body":"future"}');
});

describe('with a full disk', () => {
  const createFullStorage = () => Object.assign(createMemoryStorage(), { isFull: true });

  it('reports the failed write', async () => {
    const { table, problems } = openNotes(createFullStorage());
    await table.writeRecord('a', { text: 'pending' });
    expect(problems).toEqual(['writeFailed']);
  });

  it('reports nothing for a cache', async () => {
    const { table, problems } = openNotes(createFullStorage(), { isCache: true });
    await table.writeRecord('a', { text: 'pending' });
    expect(problems).toEqual([]);
  });

  it('still reads the unsaved record', async () => {
    const { table } = openNotes(createFullStorage());
    await table.writeRecord('a', { text: 'pending' });
    expect(await table.readRecord('a')).toEqual({ text: 'pending' });
  });

  it('saves the record once space is free', async () => {
    const { table, records, storage } = openNotes(createFullStorage());
    await table.writeRecord('a', { text: 'pending' });
    storage.isFull = false;
    await records.flushWrites();
    expect(storage.entries.get('notes:v1:a')).toBe('{"text":"pending"}');
  });
});
