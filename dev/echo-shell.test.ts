import { EchoShell } from './echo-shell';

async function typeIntoShell(input: string): Promise<string> {
  let output = '';
  const shell = new EchoShell(
    { username: 'ana', address: 'web.example.com', size: { columns: 80, rows: 24 } },
    { onData: (bytes) => (output += new TextDecoder().decode(bytes)), onClosed: () => undefined },
    () => undefined,
  );
  shell.write(new TextEncoder().encode(input));
  await Promise.resolve();
  return output;
}

describe('EchoShell', () => {
  it('deletes the character before the cursor on Backspace', async () => {
    expect(await typeIntoShell('echo abx\x7fc\r')).toContain('\r\nabc\r\n');
  });

  it('inserts at the cursor', async () => {
    expect(await typeIntoShell('echo ac\x1b[Db\r')).toContain('\r\nabc\r\n');
  });

  it('recalls the previous line on the up arrow', async () => {
    expect((await typeIntoShell('whoami\r\x1bOA\r')).match(/\r\nana\r\n/g)).toHaveLength(2);
  });

  it('discards the line on Ctrl+C', async () => {
    expect(await typeIntoShell('whoami\x03\r')).not.toContain('\r\nana\r\n');
  });
});
