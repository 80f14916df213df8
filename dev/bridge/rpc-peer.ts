import { decodeFrame, encodeFrame } from './frames';
import {
  decodeValue,
  encodeValue,
  type ValueContext,
  type WireReference,
  type WireValue,
} from './values';

/** The id under which the server registers the object that returns its services. */
export const ROOT_ID = 'root';

type Header =
  /** `method` is null when the target is a function. `resultId` names an object that it creates. */
  | { type: 'call'; callId: number; targetId: string; method: string | null; resultId?: string }
  | { type: 'resolve' | 'reject'; callId: number };

type Message = Header & { payload: WireValue };
type Callable = (...callArguments: unknown[]) => unknown;

/** The prototype of proxies. It makes them class instances, which travel as references. */
class RemoteObject {}

/**
 * One end of the bridge. It calls the other end's functions and objects through proxies, and serves
 * calls to its own. References last until the socket closes.
 */
export class RpcPeer {
  /** Local targets and proxies alike. Each end prefixes the ids that it allocates with its name. */
  private readonly targetsById = new Map<string, object>();
  private readonly idsByTarget = new Map<object, string>();
  private readonly localObjects = new Set<object>();
  private readonly pendingCalls = new Map<number, Record<'resolve' | 'reject', Callable>>();
  private nextId = 0;
  private isClosed = false;

  constructor(
    private readonly name: 'page' | 'server',
    private readonly sendFrame: (frame: Uint8Array<ArrayBuffer>) => void,
  ) {}

  registerTarget<Target extends object>(id: string, target: Target): Target {
    this.targetsById.set(id, target);
    this.idsByTarget.set(target, id);
    return target;
  }

  /** Returns a proxy whose methods call the other end's object `id` and return promises. */
  getRemoteObject(id: string): object {
    return this.createProxy(id, (method, callArguments) =>
      this.callRemote(id, method, callArguments),
    );
  }

  /**
   * Wraps a proxy so that its `create*` methods return their object synchronously. This end chooses
   * the new object's id, and calls are served in order, so the object can be used at once.
   */
  wrapFactory<Factory extends object>(factory: Factory): Factory {
    const { id } = this.encodeReference(factory);
    return this.createProxy(id, (method, callArguments) => {
      if (!method.startsWith('create')) {
        return this.callRemote(id, method, callArguments);
      }
      const resultId = this.allocateId();
      void this.callRemote(id, method, callArguments, resultId);
      return this.getRemoteObject(resultId);
    }) as Factory;
  }

  receiveFrame(frame: ArrayBuffer): void {
    const { message, attachments } = decodeFrame<Message>(frame);
    const payload = decodeValue(message.payload, this.createValueContext(attachments));
    if (message.type === 'call') {
      void this.serveCall(message, payload as unknown[]);
    } else {
      this.pendingCalls.get(message.callId)?.[message.type](payload);
      this.pendingCalls.delete(message.callId);
    }
  }

  /** Rejects pending calls, and returns the local objects that the other end has held. */
  close(): object[] {
    this.isClosed = true;
    this.pendingCalls.forEach(({ reject }) => reject(new Error('The bridge is closed')));
    this.pendingCalls.clear();
    return [...this.localObjects];
  }

  private async serveCall(
    { callId, targetId, method, resultId }: Extract<Header, { type: 'call' }>,
    callArguments: unknown[],
  ): Promise<void> {
    try {
      const target = this.targetsById.get(targetId);
      const callee: unknown = method === null ? target : target && Reflect.get(target, method);
      if (typeof callee !== 'function') {
        throw new TypeError(`Object ${targetId} has no method ${method}`);
      }
      const result: unknown = Reflect.apply(callee, target, callArguments);
      if (resultId !== undefined) {
        this.localObjects.add(this.registerTarget(resultId, result as object));
      }
      this.sendMessage({ type: 'resolve', callId }, await result);
    } catch (error) {
      if (method === null) {
        // Callers usually ignore a callback's result, which would hide this.
        console.error('A callback that the bridge invoked failed', error);
      }
      this.sendMessage({ type: 'reject', callId }, error);
    }
  }

  private callRemote(
    targetId: string,
    method: string | null,
    callArguments: unknown[],
    resultId?: string,
  ): Promise<unknown> {
    if (this.isClosed) {
      return Promise.reject(new Error('The bridge is closed'));
    }
    const callId = this.nextId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      this.sendMessage({ type: 'call', callId, targetId, method, resultId }, callArguments);
    });
  }

  private sendMessage(header: Header, value: unknown): void {
    if (!this.isClosed) {
      const attachments: Uint8Array[] = [];
      const payload = encodeValue(value, this.createValueContext(attachments));
      this.sendFrame(encodeFrame<Message>({ message: { ...header, payload }, attachments }));
    }
  }

  private createProxy(
    id: string,
    call: (method: string, callArguments: unknown[]) => unknown,
  ): object {
    const proxy = new Proxy(new RemoteObject(), {
      // Without the exception for `then`, awaiting a proxy would call the remote object.
      get: (_, method) =>
        typeof method === 'symbol' || method === 'then'
          ? undefined
          : (...callArguments: unknown[]) => call(method, callArguments),
    });
    return this.registerTarget(id, proxy);
  }

  private createValueContext(attachments: Uint8Array[]): ValueContext {
    return {
      attachments,
      encodeReference: (target) => this.encodeReference(target),
      decodeReference: (reference) => this.decodeReference(reference),
    };
  }

  private encodeReference(target: object): WireReference {
    let id = this.idsByTarget.get(target);
    if (id === undefined) {
      id = this.allocateId();
      this.localObjects.add(this.registerTarget(id, target));
    }
    return { type: typeof target === 'function' ? 'function' : 'object', id };
  }

  private decodeReference({ type, id }: WireReference): object {
    const target = this.targetsById.get(id);
    if (target !== undefined) {
      return target;
    }
    if (type === 'object') {
      return this.getRemoteObject(id);
    }
    return this.registerTarget(id, (...callArguments: unknown[]) => {
      const result = this.callRemote(id, null, callArguments);
      // The other end has reported the failure, and the caller of a void callback cannot.
      result.catch(() => undefined);
      return result;
    });
  }

  private allocateId(): string {
    return `${this.name}-${this.nextId++}`;
  }
}
