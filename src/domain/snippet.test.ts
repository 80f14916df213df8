import { searchSnippets, snippetFormSchema, type Snippet } from './snippet';

function createSnippet(name: string, command: string): Snippet {
  return { id: name, name, command, createdAt: '2026-01-01T00:00:00.000Z' };
}

describe('snippetFormSchema', () => {
  it('normalises line breaks and removes the final one', () => {
    const form = snippetFormSchema.parse({ name: 'Deploy', command: 'cd /srv\r\nmake\r\n' });
    expect(form.command).toBe('cd /srv\nmake');
  });

  it.each([' \n', 'ls\x1b[201~'])('rejects the command %j', (command) => {
    expect(snippetFormSchema.safeParse({ name: 'Deploy', command }).success).toBe(false);
  });
});

describe('searchSnippets', () => {
  it('requires every word in the name or the command', () => {
    const restart = createSnippet('Restart web', 'systemctl restart nginx');
    const status = createSnippet('Web status', 'systemctl status nginx');
    expect(searchSnippets([restart, status], 'NGINX web stat')).toEqual([status]);
  });
});
