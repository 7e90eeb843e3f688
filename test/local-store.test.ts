import { expect, test } from 'vitest';
import { defineTable, openLocalStore } from '../app/src/store/local-store.ts';
import { createSqliteRowStorage } from '../app/src/store/sqlite-row-storage.ts';
import { createFakeSqlite } from '../app/test/fakes/sqlite.ts';

const noteTable = defineTable<{ text: string }>('notes');

async function openStoreWithNote() {
  const store = await openLocalStore(createSqliteRowStorage(createFakeSqlite().openDatabase), 'user-id');
  await store.commitChanges(() => [noteTable.putRow('first', { text: 'Gate open' })]);
  return { store, initialRows: store.getRows(noteTable) };
}

test('a subscriber is called once per commit, and reads all of its changes', async () => {
  const { store } = await openStoreWithNote();
  const snapshots = [];
  store.subscribe(noteTable.name, () => snapshots.push(store.getRows(noteTable)));

  await store.commitChanges(() => [noteTable.deleteRow('first'), noteTable.putRow('second', { text: 'Gate locked' })]);

  expect(snapshots).toEqual([[{ text: 'Gate locked' }]]);
});

test('a commit does not parse the unchanged rows again', async () => {
  const { store, initialRows } = await openStoreWithNote();

  await store.commitChanges(() => [noteTable.putRow('second', { text: 'Gate locked' })]);

  expect(store.getRows(noteTable)[0]).toBe(initialRows[0]);
});

test('writing a row with its present content keeps the array of rows', async () => {
  const { store, initialRows } = await openStoreWithNote();

  await store.commitChanges(() => [noteTable.putRow('first', { text: 'Gate open' })]);

  expect(store.getRows(noteTable)).toBe(initialRows);
});

test('of two concurrent commits, the second reads the changes of the first', async () => {
  const { store } = await openStoreWithNote();
  const appendText = (suffix: string) =>
    store.commitChanges(() => [noteTable.putRow('first', { text: store.getRow(noteTable, 'first').text + suffix })]);

  await Promise.all([appendText(', closed'), appendText(', locked')]);

  expect(store.getRow(noteTable, 'first')).toEqual({ text: 'Gate open, closed, locked' });
});
