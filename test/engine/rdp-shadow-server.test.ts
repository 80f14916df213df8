// These run against FreeRDP's own server, on a real X display, instead of the fixture.

import { SHADOW_DESKTOP_SIZE } from '../../dev/servers/shadow-server';
import { waitUntil } from '../../dev/servers/wait-until';
import { TestDesktop } from './support/rdp-connections';
import { startShadowServer } from './support/servers';

// The server's codec is lossy.
const COLOR_TOLERANCE = 8;

async function openShadowDesktop() {
  const server = await startShadowServer();
  server.setBackground('#e08020');
  const desktop = new TestDesktop();
  await desktop.signIn(server);
  await desktop.readUntil(() => /^(?!000000)\w+/.test(desktop.getColor(600, 300)));
  return { server, desktop, connection: desktop.connection };
}

it("shows the server's pixels at the server's size", async () => {
  const { desktop } = await openShadowDesktop();

  const color = Buffer.from(desktop.getColor(600, 300), 'hex');
  const errors = [0xe0, 0x80, 0x20].map((expected, index) =>
    Math.abs(color.readUInt8(index) - expected),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  expect(desktop.sizes.at(-1)).toEqual(SHADOW_DESKTOP_SIZE);
});

it('clicks the requested pixel', async () => {
  const { server, connection } = await openShadowDesktop();
  connection.movePointer({ x: 123, y: 456 });
  connection.sendButton('right', true, { x: 123, y: 456 });
  connection.sendButton('right', false, { x: 123, y: 456 });
  await waitUntil(() => server.getInputEvents().length >= 2);

  expect(server.getInputEvents()).toEqual([
    'ButtonPress 3 at 123,456',
    'ButtonRelease 3 at 123,456',
  ]);
});

it('presses and releases Ctrl, Alt and Delete', async () => {
  const { server, connection } = await openShadowDesktop();
  connection.movePointer({ x: 200, y: 200 });
  [0x1d, 0x38, 0xe053].forEach((scancode) => connection.sendKey(scancode, true));
  [0xe053, 0x38, 0x1d].forEach((scancode) => connection.sendKey(scancode, false));
  await waitUntil(() => server.getInputEvents().length >= 6);

  expect(server.getInputEvents()).toEqual([
    'KeyPress Control_L',
    'KeyPress Alt_L',
    'KeyPress Delete',
    'KeyRelease Delete',
    'KeyRelease Alt_L',
    'KeyRelease Control_L',
  ]);
});
