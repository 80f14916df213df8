/**
 * A value on the wire. Data is copied. Functions and class instances, which include hybrid objects,
 * stay where they are and travel as references.
 */
export type WireValue =
  | string
  | number
  | boolean
  | null
  | WireValue[]
  | { type: 'undefined' }
  | { type: 'arrayBuffer' | 'uint8Array'; attachmentIndex: number }
  | { type: 'struct'; fields: WireFields }
  | { type: 'error'; message: string; fields: WireFields }
  | WireReference;

type WireFields = Record<string, WireValue>;

export interface WireReference {
  type: 'function' | 'object';
  id: string;
}

export interface ValueContext {
  attachments: Uint8Array[];
  encodeReference(target: object): WireReference;
  decodeReference(reference: WireReference): object;
}

/** Unlike `instanceof`, this also works on values from another realm, as under Jest. */
function hasTag(value: object, tag: string): boolean {
  return Object.prototype.toString.call(value) === `[object ${tag}]`;
}

function isStruct(value: object): boolean {
  const prototype: unknown = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function mapFields<From, To>(fields: Record<string, From>, map: (value: From) => To) {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, map(value)]));
}

export function encodeValue(value: unknown, context: ValueContext): WireValue {
  const encode = (item: unknown): WireValue => encodeValue(item, context);
  if (value === undefined) {
    return { type: 'undefined' };
  }
  if (typeof value === 'bigint' || typeof value === 'symbol') {
    throw new TypeError(`The bridge cannot send a ${typeof value}`);
  }
  if (value === null || (typeof value !== 'object' && typeof value !== 'function')) {
    return value as WireValue;
  }
  if (Array.isArray(value)) {
    return value.map(encode);
  }
  if (hasTag(value, 'ArrayBuffer')) {
    const attachmentIndex = context.attachments.push(new Uint8Array(value as ArrayBuffer)) - 1;
    return { type: 'arrayBuffer', attachmentIndex };
  }
  if (hasTag(value, 'Uint8Array')) {
    return {
      type: 'uint8Array',
      attachmentIndex: context.attachments.push(value as Uint8Array) - 1,
    };
  }
  if (hasTag(value, 'Error')) {
    const { message } = value as Error;
    return { type: 'error', message, fields: mapFields({ ...value }, encode) };
  }
  if (typeof value === 'object' && isStruct(value)) {
    return { type: 'struct', fields: mapFields({ ...value }, encode) };
  }
  return context.encodeReference(value);
}

export function decodeValue(value: WireValue, context: ValueContext): unknown {
  const decode = (item: WireValue): unknown => decodeValue(item, context);
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(decode);
  }
  switch (value.type) {
    case 'undefined':
      return undefined;
    case 'arrayBuffer':
      return context.attachments[value.attachmentIndex]?.buffer;
    case 'uint8Array':
      return context.attachments[value.attachmentIndex];
    case 'struct':
      return mapFields(value.fields, decode);
    case 'error':
      return Object.assign(new Error(value.message), mapFields(value.fields, decode));
    case 'function':
    case 'object':
      return context.decodeReference(value);
  }
}
