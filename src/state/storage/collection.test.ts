import { z } from 'zod';
import { defineCollection } from './collection';

const noteCollection = defineCollection({
  name: 'notes',
  schema: z.object({ id: z.string(), title: z.string() }),
  migrations: [(data) => ({ ...(data as object), title: 'Untitled' })],
});

describe('defineCollection', () => {
  it('migrates a record of an older version', () => {
    const storedValue = JSON.stringify({ version: 1, data: { id: 'a' } });

    expect(noteCollection.decodeRecord(storedValue)).toEqual({ id: 'a', title: 'Untitled' });
  });

  it('does not migrate a record of the current version', () => {
    const note = { id: 'a', title: 'Backups' };

    expect(noteCollection.decodeRecord(noteCollection.encodeRecord(note))).toEqual(note);
  });
});
