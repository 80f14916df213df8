import { MAX_IMPORT_BYTE_COUNT } from '@/domain/import/backup';
import fixture from '@/domain/import/backup-v1.fixture.json';
import { createTestContext } from '../../test/support/test-context';
import { readImport } from './read-import';

function readFile(bytes: Uint8Array) {
  const context = createTestContext();
  context.services.documentPicker.nextFile = { name: 'office.rdp', bytes };
  return readImport(context, 'file');
}

async function readClipboard(text: string) {
  const context = createTestContext();
  await context.services.clipboard.writeText(text);
  return readImport(context, 'clipboard');
}

test('a UTF-16 file is decoded', async () => {
  const result = await readFile(Buffer.from('\ufefffull address:s:10.20.0.2\r\n', 'utf16le'));

  expect(result).toMatchObject({ file: { contents: { hosts: [{ address: '10.20.0.2' }] } } });
});

test('a rich text file is not mistaken for a damaged backup', async () => {
  const result = await readFile(Buffer.from('{\\rtf1\\ansi Host web}'));
  expect(result).toEqual({ status: 'problem', message: expect.stringContaining('plain text') });
});

test('a backup inside a Markdown code fence is read', async () => {
  const result = await readClipboard(['```json', JSON.stringify(fixture), '```'].join('\n'));
  expect(result).toMatchObject({ file: { format: 'backup' } });
});

test('a file over 10 MB is refused', async () => {
  const result = await readFile(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1));

  expect(result).toEqual({ status: 'problem', message: expect.stringContaining('10 MB') });
});

test('clipboard text over 10 MB is refused', async () => {
  const result = await readClipboard('a'.repeat(MAX_IMPORT_BYTE_COUNT + 1));

  expect(result).toEqual({ status: 'problem', message: expect.stringContaining('10 MB') });
});

test('an empty clipboard is reported', async () => {
  const result = await readClipboard('\n');

  expect(result).toEqual({ status: 'problem', message: expect.stringContaining('no text') });
});

test('a cancelled picker is not a problem', async () => {
  expect(await readImport(createTestContext(), 'file')).toEqual({ status: 'cancelled' });
});
