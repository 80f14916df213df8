import type { Page } from '@playwright/test';
import type { Host } from '@/domain/host';
import { TMUX_STARTUP_COMMAND } from '@/domain/startup-command';
import type { SshServer } from '../../dev/servers/ssh-server';
import { storeServerHost } from '../engine/support/server-hosts';
import { DeviceInput } from './support/device-input';
import { test as base, expect } from './support/fixtures';
import { getTerminal, getTerminals, type TerminalDriver } from './support/terminal';
import { dragBy, getBox, getKeyBar, splitActivePane, tapKeys } from './support/workspace';

const TABLET_LANDSCAPE = { width: 1194, height: 834 };
const TABLET_PORTRAIT = { width: 834, height: 1194 };

interface Fixtures {
  server: SshServer;
  /** Saves a host for `server`, connects to it and waits for the prompt. */
  openShell: (hostFields?: Partial<Host>) => Promise<TerminalDriver>;
}

/** Runs tmux on the server without SSH. The profile selects the account's tmux socket. */
function runTmux(server: SshServer, tmuxArguments: string): string {
  return server.runScript(`source .bash_profile; tmux ${tmuxArguments}`);
}

const test = base.extend<Fixtures>({
  server: async ({ servers }, provide) => {
    const server = await servers.startSshServer();
    await provide(server);
    // tmux detaches from sshd, so stopping the server does not end it.
    runTmux(server, 'kill-server 2>/dev/null || true');
  },
  openShell: async ({ page, openApp, server }, provide) => {
    await provide(async (hostFields) => {
      await openApp({
        live: true,
        path: '/hosts',
        seed: (context) => storeServerHost(context, server, { label: 'web-01', ...hostFields }),
      });
      await page.getByRole('button', { name: 'web-01' }).click();
      const terminal = getTerminal(page);
      await terminal.waitForText(server.prompt.trim());
      return terminal;
    });
  },
});

test.use({ viewport: TABLET_LANDSCAPE, hasTouch: true });

/** Returns the output of `command`, which must be one short line. */
async function readOutput(terminal: TerminalDriver, command: string): Promise<string> {
  const marker = Math.random().toString(36).slice(2, 6);
  const pattern = new RegExp(`^${marker}=(.*)$`, 'm');
  await terminal.run(`echo ${marker}=$(${command})`);
  await terminal.waitForText(pattern);
  return pattern.exec(await terminal.readText())?.[1] ?? '';
}

async function readSize(terminal: TerminalDriver): Promise<{ rows: number; columns: number }> {
  const [rows = 0, columns = 0] = (await readOutput(terminal, 'stty size')).split(' ').map(Number);
  return { rows, columns };
}

function pollColumns(terminal: TerminalDriver) {
  return expect.poll(async () => (await readSize(terminal)).columns);
}

async function flingDown(page: Page): Promise<void> {
  const box = await getBox(getTerminals(page));
  const device = await DeviceInput.connect(page);
  await device.fling({ x: box.x + 200, y: box.y + 100 }, { x: box.x + 200, y: box.y + 400 });
}

test('acceptance check 5: the key bar disappears when a hardware keyboard connects', async ({
  page,
  openShell,
}) => {
  await openShell();
  await expect(getKeyBar(page)).toBeVisible();

  await page.evaluate(() => window.fairlead.services.hardwareKeyboard.setConnected(true));

  await expect(getKeyBar(page)).toBeHidden();
});

test('acceptance check 6: a vertical and a horizontal split give three panes with their own shells', async ({
  page,
  openShell,
}) => {
  await openShell();

  await splitActivePane(page, 'vertically');
  await splitActivePane(page, 'horizontally');

  await expect(getTerminals(page)).toHaveCount(3);
  await getTerminal(page, 2).waitForText('$');
  const processIds = new Set<string>();
  for (const index of [0, 1, 2]) {
    processIds.add(await readOutput(getTerminal(page, index), 'echo $$'));
  }
  expect(processIds.size).toBe(3);

  const left = await getBox(getTerminals(page).nth(0));
  const upperRight = await getBox(getTerminals(page).nth(1));
  const lowerRight = await getBox(getTerminals(page).nth(2));
  expect(upperRight.x).toBeGreaterThan(left.x + left.width);
  expect(lowerRight.x).toBe(upperRight.x);
  expect(lowerRight.y).toBeGreaterThan(upperRight.y + upperRight.height);
});

test('stty size follows a split', async ({ page, openShell }) => {
  const terminal = await openShell();
  const { columns } = await readSize(terminal);

  await splitActivePane(page, 'vertically');
  await getTerminal(page, 1).waitForText('$');

  await pollColumns(terminal).toBeLessThan(columns / 2);
});

test('stty size follows a rotation', async ({ page, openShell }) => {
  const terminal = await openShell();
  const { rows, columns } = await readSize(terminal);

  await page.setViewportSize(TABLET_PORTRAIT);

  await pollColumns(terminal).toBeLessThan(columns);
  await expect.poll(async () => (await readSize(terminal)).rows).toBeGreaterThan(rows);
});

test('dragging a divider resizes the shell', async ({ page, openShell }) => {
  const terminal = await openShell();
  const fullSize = await readSize(terminal);
  await splitActivePane(page, 'vertically');
  await getTerminal(page, 1).waitForText('$');
  await pollColumns(terminal).toBeLessThan(fullSize.columns / 2);

  await dragBy(page.getByRole('slider', { name: 'Pane width' }), { x: 200, y: 0 });

  await pollColumns(terminal).toBeGreaterThan(fullSize.columns * 0.6);
});

test('dragging the red handle gives the shell the width of the host list', async ({
  page,
  openShell,
}) => {
  const terminal = await openShell();
  const { columns } = await readSize(terminal);

  await dragBy(page.getByRole('button', { name: 'Hide host list' }), { x: -250, y: 0 });

  await pollColumns(terminal).toBeGreaterThan(columns + 30);
  await expect(page.getByRole('button', { name: 'Show host list' })).toBeVisible();
});

test('no change of layout or screen reloads a terminal page', async ({ page, openShell }) => {
  await openShell();
  await splitActivePane(page, 'vertically');
  const pageBody = getTerminal(page, 1).frame.locator('body');
  await getTerminal(page, 1).focus();
  const loadTime = await pageBody.evaluate(() => performance.timeOrigin);

  await page.getByRole('button', { name: 'Maximise pane' }).click();
  await splitActivePane(page, 'horizontally');
  await page.getByRole('button', { name: 'Close pane' }).click();
  await page.getByRole('tab', { name: 'Keys' }).click();
  await page.getByRole('tab', { name: 'Hosts' }).click();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

  expect(await pageBody.evaluate(() => performance.timeOrigin)).toBe(loadTime);
});

test('vim edits and saves with only the key bar and the soft keyboard', async ({
  page,
  server,
  openShell,
}) => {
  server.runScript(`printf 'one\\ntwo\\n' > notes.txt`);
  const terminal = await openShell();
  await terminal.run('vim -u NONE -N notes.txt');
  await terminal.waitForText(/^two$/m);

  // insertText goes to whatever has focus, so it also shows that the keys never take focus.
  await tapKeys(page, 'Down arrow');
  await page.keyboard.insertText('A typo');
  await tapKeys(page, 'ctrl');
  await page.keyboard.insertText('w');
  await tapKeys(page, '|', '123', '2', '123', 'esc', ':');
  await page.keyboard.insertText('wq');
  await page.keyboard.press('Enter');

  await expect.poll(() => server.runScript('cat notes.txt')).toBe('one\ntwo |2\n');
});

test('holding an arrow key repeats it', async ({ page, openShell }) => {
  const terminal = await openShell();
  await terminal.run('cat -v');

  await getKeyBar(page).getByLabel('Left arrow').hover();
  await page.mouse.down();

  await terminal.waitForText('^[[D^[[D^[[D');
});

test('a fling in tmux with the mouse on sends valid wheel reports', async ({
  page,
  server,
  openShell,
}) => {
  server.runScript(`echo 'set -g mouse on' > .tmux.conf`);
  const terminal = await openShell({ startupCommand: TMUX_STARTUP_COMMAND });
  await terminal.waitForText('[fairlead]');
  await terminal.run('seq 2000');
  await terminal.waitForText(/^2000$/m);

  await flingDown(page);

  const readScrollPosition = () => Number(runTmux(server, `display -p '#{scroll_position}'`));
  await expect.poll(readScrollPosition).toBeGreaterThan(10);
  // tmux types a report that it cannot parse into the pane, after the prompt.
  const lastLine = runTmux(server, 'capture-pane -p').trim().split('\n').at(-1);
  expect(lastLine).toBe(server.prompt.trim());
});

test('a character split across packets renders whole', async ({ openShell }) => {
  const terminal = await openShell();
  await terminal.run(String.raw`printf '<\xe6\x97'; read -s; printf '\xa5>\n'`);
  await terminal.waitForText(/^<$/m);

  await terminal.press('Enter');

  await terminal.waitForText(/^<日>$/m);
});

test('a full-screen program redraws in a replaced page', async ({ page, server, openShell }) => {
  // Bash drops a WINCH that arrives during its trap, so the trap only sets a flag.
  server.runScript(String.raw`cat > full-screen.sh <<'EOF'
trap 'is_resized=1' WINCH
printf '\e[?1049hready\n'
while :; do
  sleep 0.1
  if [ -n "$is_resized" ]; then
    is_resized=
    echo "redrawn at $(stty size)"
  fi
done
EOF`);
  const terminal = await openShell();
  const { rows, columns } = await readSize(terminal);
  await terminal.run('bash full-screen.sh');
  await terminal.waitForText(/^ready$/m);

  await getTerminals(page).evaluate((iframe: HTMLIFrameElement) => (iframe.srcdoc += ' '));

  await terminal.waitForText(new RegExp(`ready\n[^]*redrawn at ${rows} ${columns}$`));
});

test('the tmux preset resumes the same shell after a dropped link', async ({
  page,
  server,
  servers,
  openShell,
}) => {
  const proxy = await servers.startTcpProxy({ target: server });
  const terminal = await openShell({ port: proxy.port, startupCommand: TMUX_STARTUP_COMMAND });
  await terminal.waitForText('[fairlead]');
  const processId = await readOutput(terminal, 'echo $$');

  proxy.cut();
  await page.getByRole('button', { name: 'Reconnect' }).click();

  await expect(page.getByRole('tab', { name: 'web-01, Connected' })).toBeVisible();
  await expect.poll(() => runTmux(server, 'list-clients')).toContain('fairlead');
  expect(await readOutput(terminal, 'echo $$')).toBe(processId);
});
