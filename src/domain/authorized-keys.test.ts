import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AUTHORIZE_COMMAND, parseAuthorizeOutput } from './authorized-keys';

const PUBLIC_KEY = 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5+/new';
const KEY_LINE = `${PUBLIC_KEY} Work-key\n`;
const OTHER_KEY = 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5other';

let homeDirectory: string;
let keysPath: string;

beforeEach(() => {
  homeDirectory = mkdtempSync(path.join(tmpdir(), 'fairlead-home-'));
  keysPath = path.join(homeDirectory, '.ssh/authorized_keys');
});
afterEach(() => rmSync(homeDirectory, { recursive: true }));

function writeKeysFile(content: string): void {
  mkdirSync(path.dirname(keysPath), { mode: 0o755 });
  writeFileSync(keysPath, content, { mode: 0o644 });
}

function runCommand() {
  const { stdout } = spawnSync('sh', ['-c', AUTHORIZE_COMMAND], {
    env: { ...process.env, HOME: homeDirectory },
    input: KEY_LINE,
    encoding: 'utf8',
  });
  return parseAuthorizeOutput(stdout);
}

describe('AUTHORIZE_COMMAND', () => {
  it('creates the directory and the file', () => {
    expect(runCommand()).toBe('added');
    expect(readFileSync(keysPath, 'utf8')).toBe(KEY_LINE);
  });

  it('sets modes 700 and 600', () => {
    writeKeysFile('');
    runCommand();
    expect(statSync(path.dirname(keysPath)).mode & 0o777).toBe(0o700);
    expect(statSync(keysPath).mode & 0o777).toBe(0o600);
  });

  it.each([OTHER_KEY, `${OTHER_KEY}\n`])('starts a new line after %j', (content) => {
    writeKeysFile(content);
    runCommand();
    expect(readFileSync(keysPath, 'utf8')).toBe(`${OTHER_KEY}\n${KEY_LINE}`);
  });

  it.each([KEY_LINE, `${PUBLIC_KEY} old-name`, `from="10.0.0.1" ${KEY_LINE}`])(
    'does not duplicate the key in %j',
    (content) => {
      writeKeysFile(content);
      expect(runCommand()).toBe('present');
      expect(readFileSync(keysPath, 'utf8')).toBe(content);
    },
  );

  it('adds a key that is commented out', () => {
    writeKeysFile(` # ${KEY_LINE}`);
    expect(runCommand()).toBe('added');
  });

  it('reports no outcome when .ssh is not a directory', () => {
    writeFileSync(path.dirname(keysPath), '');
    expect(runCommand()).toBeNull();
  });

  it('quotes no character that csh or fish interprets between single quotes', () => {
    expect(AUTHORIZE_COMMAND).toMatch(/^exec sh -c '[^'!\\\n]+'$/);
  });
});
