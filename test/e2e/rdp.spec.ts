import type { Page } from '@playwright/test';
import { getTrustScope } from '@/domain/trust';
import type { AppContext } from '@/state/app-context';
import { updateSettings } from '@/state/settings';
import { saveRdpCertPin } from '@/state/trust';
import { POINTER_FLAGS, type RdpServer } from '../../dev/servers/rdp-server';
import { storeServerHost } from '../engine/support/server-hosts';
import { storeDesktopHost } from '../support/desktop-sessions';
import { DeviceInput } from './support/device-input';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';

test.use({ viewport: { width: 800, height: 600 }, deviceScaleFactor: 2, hasTouch: true });

async function storeHost(context: AppContext, server: RdpServer, jumpHostId: string | null = null) {
  const { address, port, username, password } = server;
  await updateSettings(context, { rdpGuideDismissed: true });
  return storeDesktopHost(context, { address, port, username, password, jumpHostId });
}

/** Returns the RGB of the picture at a quarter of its width and height. */
function readTopLeftColor(page: Page): Promise<number[]> {
  return page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    if (canvas.width === 0) {
      return [];
    }
    // Chromium warns about repeated reads from one canvas, so each read uses a copy.
    const copy = new OffscreenCanvas(1, 1).getContext('2d');
    copy?.drawImage(canvas, canvas.width / 4, canvas.height / 4, 1, 1, 0, 0, 1, 1);
    return [...(copy?.getImageData(0, 0, 1, 1).data.slice(0, 3) ?? [])];
  });
}

async function expectPicture(page: Page): Promise<void> {
  await expect.poll(() => readTopLeftColor(page)).toEqual([255, 0, 0]);
}

function listKeys(server: RdpServer): [scancode: number, direction: 'down' | 'up'][] {
  return server.getEvents('key').map(({ scancode, isDown }) => [scancode, isDown ? 'down' : 'up']);
}

function listPresses(server: RdpServer) {
  return server
    .getEvents('pointer')
    .filter(({ flags }) => flags & POINTER_FLAGS.down)
    .map(({ flags, x, y }) => ({ button: flags & POINTER_FLAGS.left ? 'left' : 'right', x, y }));
}

/** Provides `server` with its desktop open in the app. */
const desktopTest = test.extend<{ server: RdpServer }>({
  server: async ({ page, openApp, servers }, provide) => {
    const server = await servers.startRdpServer();
    await openApp({
      live: true,
      path: '/hosts',
      seed: async (context) => {
        const host = await storeHost(context, server);
        await saveRdpCertPin(context, getTrustScope(host, []), server.getFingerprint());
      },
    });
    await pressButton(page, /^reception/);
    await expectPicture(page);
    await provide(server);
  },
});

test('acceptance check 8: a changed certificate blocks the next connection', async ({
  page,
  openApp,
  servers,
}) => {
  const server = await servers.startRdpServer();
  await openApp({ live: true, path: '/hosts', seed: (context) => storeHost(context, server) });
  await pressButton(page, /^reception/);
  const prompt = page.getByRole('dialog', { name: 'Trust reception?' });
  expect((await prompt.innerText()).replaceAll('\n', '')).toContain(server.getFingerprint());
  expect(server.getEvents('logon')).toEqual([]);
  await pressButton(page, 'Trust');
  await expectPicture(page);

  await pressButton(page, 'Disconnect');
  server.replaceCertificate();
  await pressButton(page, 'Reconnect');

  await expect(page.getByRole('dialog', { name: 'Server certificate changed' })).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Review certificate' })).toBeVisible();
  expect(server.getEvents('logon')).toHaveLength(1);
});

desktopTest(
  'acceptance check 9: Ctrl+Alt+Del reaches the server as three keys',
  async ({ page, server }) => {
    await pressButton(page, 'Ctrl+Alt+Del');

    await expect
      .poll(() => listKeys(server))
      .toEqual([
        [0x1d, 'down'],
        [0x38, 'down'],
        [0xe053, 'down'],
        [0xe053, 'up'],
        [0x38, 'up'],
        [0x1d, 'up'],
      ]);
  },
);

/** Zooms to 4 about pixel (800, 600), where a pixel is then 2 points wide. */
async function pinchToZoom(input: DeviceInput): Promise<void> {
  const getFingers = (span: number) =>
    [-1, 1].map((side) => ({ x: 400 + (side * span) / 2, y: 300 }));
  await input.touch('touchStart', getFingers(100));
  await input.touch('touchMove', getFingers(400));
  await input.touch('touchEnd', []);
}

desktopTest('a tap under zoom clicks the pixel under the finger', async ({ page, server }) => {
  const input = await DeviceInput.connect(page);
  await pinchToZoom(input);

  await input.tap({ x: 501, y: 201 });

  await expect.poll(() => listPresses(server)).toEqual([{ button: 'left', x: 850, y: 550 }]);
});

desktopTest('a mouse under zoom clicks the pixel under the pointer', async ({ page, server }) => {
  await pinchToZoom(await DeviceInput.connect(page));

  await page.mouse.click(301, 401, { button: 'right' });

  await expect.poll(() => listPresses(server)).toEqual([{ button: 'right', x: 750, y: 650 }]);
});

desktopTest('a rotation resizes the desktop to the physical pixels', async ({ page, server }) => {
  await page.setViewportSize({ width: 600, height: 800 });

  await expect(page.locator('canvas')).toHaveAttribute('height', '1600');
  expect(server.getEvents('layout')).toMatchObject([
    { width: 1600, height: 1200, scalePercent: 200 },
    { width: 1200, height: 1600, scalePercent: 200 },
  ]);
});

desktopTest('the on-screen keyboard sends Enter as a key', async ({ page, server }) => {
  await pressButton(page, 'Keyboard');
  await page.getByLabel('Remote desktop input').press('Enter');

  await expect
    .poll(() => listKeys(server))
    .toEqual([
      [0x1c, 'down'],
      [0x1c, 'up'],
    ]);
});

desktopTest('a held hardware key is released when a sheet opens', async ({ page, server }) => {
  await page.keyboard.down('ShiftRight');
  await pressButton(page, 'Sessions');

  await expect
    .poll(() => listKeys(server))
    .toEqual([
      [0x36, 'down'],
      [0x36, 'up'],
    ]);
});

desktopTest('the cursor is drawn with its hotspot on the pointer', async ({ page, server }) => {
  server.sendCommand('setCursor', 8, 4);
  server.sendCommand('moveCursor', 400, 400);

  const cursor = page.getByTestId('remote-cursor');
  await expect(cursor.locator('img')).toHaveJSProperty('naturalWidth', 16);
  // The cursor is enlarged to its minimum of 18 points.
  await expect
    .poll(() => cursor.boundingBox())
    .toEqual({ x: 191, y: 195.5, width: 18, height: 18 });
});

desktopTest('text that is copied on the server reaches the device', async ({ page, server }) => {
  server.sendCommand('copyText', 'from the server');

  await expect
    .poll(() => page.evaluate(() => window.fairlead.services.clipboard.text))
    .toBe('from the server');
});

desktopTest('the device clipboard is sent only on request', async ({ page, server }) => {
  await page.evaluate(() => window.fairlead.services.clipboard.writeText('from the device'));

  await pressButton(page, 'Clipboard');
  expect(server.getEvents('clipboard')).toEqual([]);
  await pressButton(page, /^Send clipboard/);

  await expect
    .poll(() => server.getEvents('clipboard'))
    .toMatchObject([{ text: 'from the device' }]);
});

test('a desktop opens through an SSH jump host', async ({ page, openApp, servers }) => {
  const [bastion, server] = await Promise.all([
    servers.startSshServer({ name: 'bastion' }),
    servers.startRdpServer(),
  ]);
  await openApp({
    live: true,
    path: '/hosts',
    seed: async (context) =>
      storeHost(context, server, (await storeServerHost(context, bastion)).id),
  });

  await pressButton(page, /^reception/);
  await pressButton(page, 'Trust');

  await expectPicture(page);
  expect(bastion.listForwardedTargets()).toContainEqual({
    address: server.address,
    port: server.port,
  });
});
