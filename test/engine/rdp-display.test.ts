import { waitUntil } from '../../dev/servers/wait-until';
import { CREDENTIAL, LAYOUT, openDesktop, TestDesktop } from './support/rdp-connections';
import { startRdpServer } from './support/servers';

const SIZE = { width: LAYOUT.width, height: LAYOUT.height };
const PORTRAIT_SIZE = { width: 480, height: 640 };

describe('frames', () => {
  it.each([
    ['the graphics pipeline', true],
    ['bitmap updates', false],
  ])('shows a known picture in the right colours through %s', async (_name, canResize) => {
    const { desktop } = await openDesktop({ canResize });

    expect([
      [desktop.getColor(319, 239), desktop.getColor(320, 239)],
      [desktop.getColor(319, 240), desktop.getColor(320, 240)],
    ]).toEqual([
      ['ff0000ff', '00ff00ff'],
      ['0000ffff', 'ffffffff'],
    ]);
  });

  it('copies only the dirty region of a one-character change', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('fill', 101, 50, 9, 18, 0x123456);

    const { patches } = await desktop.readFrame();
    expect(patches).toMatchObject([{ x: 101, y: 50, width: 9, height: 18 }]);
    expect(Buffer.from(patches[0]?.pixels ?? []).toString('hex')).toBe('123456ff'.repeat(9 * 18));
  });

  it('keeps distant changes in separate patches', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('fill', 0, 0, 8, 8, 0);
    server.sendCommand('fill', 600, 400, 8, 8, 0);
    server.sendCommand('moveCursor', 0, 0);
    await waitUntil(() => desktop.cursorPositions.length > 0);

    expect((await desktop.readFrame()).patches).toMatchObject([
      { x: 0, y: 0, width: 8, height: 8 },
      { x: 600, y: 400, width: 8, height: 8 },
    ]);
  });

  it('gives a slow reader only the latest of many frames', async () => {
    const { server, desktop } = await openDesktop();
    for (let color = 1; color <= 0x20; color += 1) {
      server.sendCommand('fill', 0, 0, 100, 100, color);
    }
    server.sendCommand('moveCursor', 0, 0);
    await waitUntil(() => desktop.cursorPositions.length > 0);

    expect((await desktop.readFrame()).patches).toHaveLength(1);
    expect(desktop.getColor(99, 99)).toBe('000020ff');
  });

  it('resolves a pending read with null on close', async () => {
    const { connection } = await openDesktop();
    const frame = connection.readFrame();
    connection.close();

    expect(await frame).toBeNull();
  });

  it('tells the server to stop and resume drawing', async () => {
    const { server, connection } = await openDesktop();
    connection.setHidden(true);
    connection.setHidden(false);
    await waitUntil(() => server.getEvents('hidden').length === 2);

    expect(server.getEvents('hidden')).toMatchObject([{ isHidden: true }, { isHidden: false }]);
  });
});

describe('layout', () => {
  it('signs in at the requested size and scale', async () => {
    const layout = { width: 2732, height: 2048, scalePercent: 200 };
    const server = await startRdpServer();
    const desktop = new TestDesktop();
    await desktop.connect(server);
    await desktop.connection.authenticate(CREDENTIAL, layout);

    expect(desktop.sizes).toEqual([{ width: 2732, height: 2048 }]);
    expect(server.getEvents('layout')).toMatchObject([layout]);
  });

  it('resizes the desktop and redraws it', async () => {
    const { server, desktop, connection } = await openDesktop();
    connection.resize({ ...PORTRAIT_SIZE, scalePercent: 150 });
    await desktop.waitForPicture(PORTRAIT_SIZE);

    expect(server.getEvents('layout').at(-1)).toMatchObject({ scalePercent: 150 });
    expect(desktop.sizes).toEqual([SIZE, PORTRAIT_SIZE]);
    expect(desktop.getColor(240, 319)).toBe('00ff00ff');
  });

  it('sends a resize that was requested before the channel opened', async () => {
    const desktop = new TestDesktop();
    await desktop.signIn(await startRdpServer());
    desktop.connection.resize({ ...PORTRAIT_SIZE, scalePercent: 100 });
    await desktop.waitForPicture(PORTRAIT_SIZE);

    expect(desktop.sizes).toEqual([SIZE, PORTRAIT_SIZE]);
  });

  it('ends at the last of many layouts', async () => {
    const { desktop, connection } = await openDesktop();
    for (let width = 600; width >= 300; width -= 10) {
      connection.resize({ ...LAYOUT, width });
    }
    await desktop.waitForPicture({ ...SIZE, width: 300 });

    expect(desktop.sizes.at(-1)).toEqual({ ...SIZE, width: 300 });
  });

  it('rounds a layout into the limits of RDP', async () => {
    const { server, connection } = await openDesktop();
    connection.resize({ width: 1179, height: 10, scalePercent: 900 });
    await waitUntil(() => server.getEvents('layout').length === 2);

    expect(server.getEvents('layout')[1]).toMatchObject({
      width: 1178,
      height: 200,
      scalePercent: 500,
    });
  });

  it('keeps its size on a server that cannot resize', async () => {
    const { server, desktop, connection } = await openDesktop({ canResize: false });
    connection.resize({ ...PORTRAIT_SIZE, scalePercent: 100 });
    server.sendCommand('fill', 0, 0, 8, 8, 0);

    expect(await desktop.readFrame()).toMatchObject(SIZE);
  });

  it('closes when the server sets a size beyond the limit', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('resize', 9000, 200);

    expect(await desktop.waitForClose()).toEqual(['protocolError']);
  });
});

describe('cursor', () => {
  it('reports the shape and hotspot', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('setCursor', 3, 5);
    await waitUntil(() => desktop.cursors.length > 0);

    const rowCount = 8;
    const hexPixels = 'ff8000ff'.repeat(16 * rowCount) + '00000000'.repeat(16 * rowCount);
    expect(desktop.cursors[0]).toEqual({
      kind: 'image',
      width: 16,
      height: 16,
      hotspot: { x: 3, y: 5 },
      pixels: new Uint8Array(Buffer.from(hexPixels, 'hex')),
    });
  });

  it('reports the hidden and the default cursor', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('setSystemCursor', 0);
    server.sendCommand('setSystemCursor', 1);
    await waitUntil(() => desktop.cursors.length === 2);

    expect(desktop.cursors).toEqual([{ kind: 'hidden' }, { kind: 'default' }]);
  });

  it('reports a move by the server', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('moveCursor', 123, 45);
    await waitUntil(() => desktop.cursorPositions.length > 0);

    expect(desktop.cursorPositions).toEqual([{ x: 123, y: 45 }]);
  });
});
