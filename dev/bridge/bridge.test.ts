import { WebSocket as NodeWebSocket } from 'ws';

import { waitUntil } from '../servers/wait-until';
import { connectBridge } from './bridge-client';
import { type Bridge, startBridge } from './bridge-server';

const PAGE_ORIGIN = 'http://localhost:8081';

class Channel {
  isClosed = false;

  constructor(private readonly label: string) {}

  async getLabel(): Promise<string> {
    return this.label;
  }

  close(): void {
    this.isClosed = true;
  }
}

class Engine {
  readonly channels: Channel[] = [];

  createChannel(label: string): Channel {
    const channel = new Channel(label);
    this.channels.push(channel);
    return channel;
  }

  async openChannel(label: string): Promise<Channel> {
    return this.createChannel(label);
  }

  async readLabel({ channel }: { channel: Channel }): Promise<string> {
    return channel.getLabel();
  }

  async echoValue<Value>(value: Value): Promise<Value> {
    return value;
  }

  async runCallback({
    callback,
  }: {
    callback: (value: number) => Promise<number>;
  }): Promise<number> {
    return callback(20);
  }

  async throwError(): Promise<void> {
    throw Object.assign(new Error('refused: port 22'), { code: 'refused' });
  }
}

let nodeEngine: Engine;
let bridge: Bridge;

beforeEach(async () => {
  nodeEngine = new Engine();
  bridge = await startBridge(PAGE_ORIGIN, { engine: nodeEngine });
});

afterEach(() => bridge.stop());

async function connectPage({ origin = PAGE_ORIGIN, token = bridge.searchParams.bridgeToken } = {}) {
  const socket = new NodeWebSocket(`ws://127.0.0.1:${bridge.searchParams.bridgePort}/${token}`, {
    origin,
  });
  const { engine } = await connectBridge<{ engine: Engine }>(socket as unknown as WebSocket);
  return { engine, socket };
}

describe('bridge', () => {
  it('returns an object from a create method synchronously', async () => {
    const { engine } = await connectPage();

    expect(await engine.createChannel('first').getLabel()).toBe('first');
  });

  it('passes an object from a promise back inside a struct', async () => {
    const { engine } = await connectPage();

    const channel = await engine.openChannel('second');

    expect(await engine.readLabel({ channel })).toBe('second');
  });

  it('copies nested data and bytes in both directions', async () => {
    const { engine } = await connectPage();
    const value = { type: 'object', items: [null, undefined, 'é'], bytes: Uint8Array.of(0, 255) };

    expect(await engine.echoValue(value)).toEqual(value);
    expect(new Uint8Array(await engine.echoValue(value.bytes.buffer))).toEqual(value.bytes);
  });

  it("returns a callback's result to the caller", async () => {
    const { engine } = await connectPage();

    expect(await engine.runCallback({ callback: async (value) => value + 1 })).toBe(21);
  });

  it("keeps a rejection's message and fields", async () => {
    const { engine } = await connectPage();

    await expect(engine.throwError()).rejects.toMatchObject({
      message: 'refused: port 22',
      code: 'refused',
    });
  });

  it("closes a page's objects when its socket closes", async () => {
    const { engine, socket } = await connectPage();
    engine.createChannel('first');
    await engine.openChannel('second');

    socket.close();

    await waitUntil(() => nodeEngine.channels.some((channel) => channel.isClosed));
    expect(nodeEngine.channels.map((channel) => channel.isClosed)).toEqual([true, true]);
  });

  it('refuses a page from another origin', async () => {
    await expect(connectPage({ origin: 'http://localhost:9999' })).rejects.toThrow('refused');
  });

  it('refuses a page with a wrong token', async () => {
    await expect(connectPage({ token: 'wrong' })).rejects.toThrow('refused');
  });
});
