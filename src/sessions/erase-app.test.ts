import { createTestContext } from '../../test/support/test-context';
import { eraseApp } from './erase-app';

test('erasing deletes the last shared backup', async () => {
  const context = createTestContext();
  await context.services.sharing.shareTextFile('backup.json', '{}');

  await eraseApp(context);

  expect(context.services.sharing.sharedTextFiles).toEqual([]);
});
