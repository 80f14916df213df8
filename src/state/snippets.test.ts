import { createStore } from 'jotai';
import { createTestContext, type TestContext } from '../../test/support/test-context';
import { loadState } from './load-state';
import { deleteSnippet, saveSnippet, sortedSnippetsAtom } from './snippets';

let context: TestContext;

beforeEach(async () => {
  context = createTestContext();
  await saveSnippet(context, 'disk', { name: 'Disk', command: 'df' });
});

it('loads a saved snippet after a restart', async () => {
  const restartedContext = { ...context, store: createStore() };
  await loadState(restartedContext, 'dark');
  expect(restartedContext.store.get(sortedSnippetsAtom)).toMatchObject([{ command: 'df' }]);
});

it('replaces the snippet that has the same id', async () => {
  await saveSnippet(context, 'disk', { name: 'Disk', command: 'df -h' });
  expect(context.store.get(sortedSnippetsAtom)).toMatchObject([{ command: 'df -h' }]);
});

it('deletes a snippet', async () => {
  await deleteSnippet(context, 'disk');
  expect(context.store.get(sortedSnippetsAtom)).toEqual([]);
});
