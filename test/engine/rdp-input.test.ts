import type { RdpConnection } from '@/services/rdp-client';

import { POINTER_FLAGS, type RdpServer } from '../../dev/servers/rdp-server';
import { waitUntil } from '../../dev/servers/wait-until';
import { CREDENTIAL, LAYOUT, openDesktop, TestDesktop } from './support/rdp-connections';
import { startRdpServer } from './support/servers';

const SCANCODES = { control: 0x1d, alt: 0x38, delete: 0xe053, pause: 0xe145 };

/** Returns once the server has received everything that was sent before. */
async function flushInput(server: RdpServer, connection: RdpConnection): Promise<void> {
  connection.setHidden(true);
  await waitUntil(() => server.getEvents('hidden').length > 0);
}

describe('keyboard', () => {
  it('delivers Ctrl+Alt+Del as exactly those presses and releases', async () => {
    const { server, connection } = await openDesktop();
    const keys = [
      { scancode: SCANCODES.control, isDown: true },
      { scancode: SCANCODES.alt, isDown: true },
      { scancode: SCANCODES.delete, isDown: true },
      { scancode: SCANCODES.delete, isDown: false },
      { scancode: SCANCODES.alt, isDown: false },
      { scancode: SCANCODES.control, isDown: false },
    ];
    keys.forEach(({ scancode, isDown }) => connection.sendKey(scancode, isDown));
    await flushInput(server, connection);

    expect(server.getEvents('key')).toMatchObject(keys);
  });

  it('delivers Pause as its four-event sequence', async () => {
    const { server, connection } = await openDesktop();
    connection.sendKey(SCANCODES.pause, true);
    connection.sendKey(SCANCODES.pause, false);
    await flushInput(server, connection);

    expect(server.getEvents('key').map(({ scancode }) => scancode)).toEqual([
      0xe11d, 0x45, 0xe11d, 0x45,
    ]);
  });

  it('types text as UTF-16 code units, each pressed and released', async () => {
    const { server, connection } = await openDesktop();
    connection.sendText('é日😀');
    await flushInput(server, connection);

    expect(server.getEvents('unicode')).toMatchObject(
      [0xe9, 0x65e5, 0xd83d, 0xde00].flatMap((codeUnit) => [
        { codeUnit, isDown: true },
        { codeUnit, isDown: false },
      ]),
    );
  });

  it('drops keys that were sent before the desktop opened', async () => {
    const server = await startRdpServer();
    const desktop = new TestDesktop();
    await desktop.connect(server);
    desktop.connection.sendKey(SCANCODES.delete, true);
    await desktop.connection.authenticate(CREDENTIAL, LAYOUT);
    await flushInput(server, desktop.connection);

    expect(server.getEvents('key')).toEqual([]);
  });
});

describe('pointer', () => {
  it.each(['left', 'middle', 'right'] as const)('clicks the %s button', async (button) => {
    const { server, connection } = await openDesktop();
    connection.sendButton(button, true, { x: 12, y: 345 });
    connection.sendButton(button, false, { x: 12, y: 345 });
    await flushInput(server, connection);

    expect(server.getEvents('pointer')).toMatchObject([
      { flags: POINTER_FLAGS[button] | POINTER_FLAGS.down, x: 12, y: 345 },
      { flags: POINTER_FLAGS[button], x: 12, y: 345 },
    ]);
  });

  it('maps a fractional position, as zoom produces, to the pixel that contains it', async () => {
    const { server, connection } = await openDesktop();
    connection.movePointer({ x: 319.9, y: 240.1 });
    await flushInput(server, connection);

    expect(server.getEvents('pointer')).toMatchObject([
      { flags: POINTER_FLAGS.move, x: 319, y: 240 },
    ]);
  });

  it('clamps a position to the desktop', async () => {
    const { server, connection } = await openDesktop();
    connection.movePointer({ x: -5, y: 1e9 });
    await flushInput(server, connection);

    expect(server.getEvents('pointer')).toMatchObject([{ x: 0, y: LAYOUT.height - 1 }]);
  });

  it.each([
    ['up', 0, -120, [POINTER_FLAGS.wheel | 120]],
    ['down', 0, 120, [POINTER_FLAGS.wheel | (0x200 - 120)]],
    ['right', 30, 0, [POINTER_FLAGS.horizontalWheel | 30]],
    ['far up', 0, -300, [120, 120, 60].map((rotation) => POINTER_FLAGS.wheel | rotation)],
  ])('scrolls %s', async (_direction, deltaX, deltaY, expectedFlags) => {
    const { server, connection } = await openDesktop();
    connection.scroll(deltaX, deltaY);
    await flushInput(server, connection);

    expect(server.getEvents('pointer').map(({ flags }) => flags)).toEqual(expectedFlags);
  });
});

describe('clipboard', () => {
  async function openClipboard(): ReturnType<typeof openDesktop> {
    const session = await openDesktop();
    await waitUntil(() => session.server.getEvents('clipboardFormats').length > 0);
    return session;
  }

  it('offers nothing until text is set', async () => {
    const { server } = await openClipboard();

    expect(server.getEvents('clipboardFormats')).toMatchObject([{ formatCount: 0 }]);
  });

  it('sends text with Windows line endings', async () => {
    const { server, connection } = await openClipboard();
    connection.setClipboardText('naïve\n日本語 😀');
    await waitUntil(() => server.getEvents('clipboard').length > 0);

    expect(server.getEvents('clipboard')).toMatchObject([{ text: 'naïve\r\n日本語 😀' }]);
  });

  it('receives text with LF line endings', async () => {
    const { server, desktop } = await openClipboard();
    server.sendCommand('copyText', 'naïve\r\n日本語 😀');
    await waitUntil(() => desktop.clipboardTexts.length > 0);

    expect(desktop.clipboardTexts).toEqual(['naïve\n日本語 😀']);
  });

  it('receives text that spans many channel chunks', async () => {
    const { server, desktop } = await openClipboard();
    const text = 'line of text '.repeat(20_000);
    server.sendCommand('copyText', text);
    await waitUntil(() => desktop.clipboardTexts.length > 0);

    expect(desktop.clipboardTexts).toEqual([text]);
  });

  it('reports text over the size limit instead of delivering it', async () => {
    const { server, desktop } = await openClipboard();
    server.sendCommand('copyText', 'x'.repeat(1024 * 1024 + 1));
    await waitUntil(() => desktop.clipboardOverflowCount > 0);

    expect(desktop.clipboardTexts).toEqual([]);
  });
});
