const LENGTH_BYTE_COUNT = 4;

/** A JSON message with the binary data that it refers to by index. */
export interface Frame<Message> {
  message: Message;
  attachments: Uint8Array[];
}

/** Writes the JSON text and then each attachment, each after its 32-bit length. */
export function encodeFrame<Message>({
  message,
  attachments,
}: Frame<Message>): Uint8Array<ArrayBuffer> {
  const parts = [new TextEncoder().encode(JSON.stringify(message)), ...attachments];
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + LENGTH_BYTE_COUNT + part.length, 0),
  );
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const part of parts) {
    view.setUint32(offset, part.length);
    bytes.set(part, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + part.length;
  }
  return bytes;
}

/** Each attachment of the result has an ArrayBuffer of its own. */
export function decodeFrame<Message>(buffer: ArrayBuffer): Frame<Message> {
  const view = new DataView(buffer);
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < buffer.byteLength;) {
    const start = offset + LENGTH_BYTE_COUNT;
    offset = start + view.getUint32(offset);
    parts.push(new Uint8Array(buffer.slice(start, offset)));
  }
  const [json, ...attachments] = parts;
  return { message: JSON.parse(new TextDecoder().decode(json)) as Message, attachments };
}
