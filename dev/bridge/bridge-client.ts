import { ROOT_ID, RpcPeer } from './rpc-peer';

/**
 * Returns proxies of the services that `startBridge` serves behind `socket`. All their methods
 * return promises, except the `create*` methods of `engine`, which return hybrid objects.
 */
export async function connectBridge<Services extends { engine: object }>(
  socket: WebSocket,
): Promise<Services> {
  const peer = new RpcPeer('page', (frame) => socket.send(frame));
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('message', (event) => peer.receiveFrame(event.data as ArrayBuffer));
  socket.addEventListener('close', () => peer.close());
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () =>
      reject(
        new Error('The bridge refused this page. Open the URL that `npm run dev:live` printed.'),
      ),
    );
  });

  const root = peer.getRemoteObject(ROOT_ID) as { getServices(): Promise<Services> };
  const services = await root.getServices();
  return { ...services, engine: peer.wrapFactory(services.engine) };
}
