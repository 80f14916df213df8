import { crc32, inflateSync } from 'node:zlib';
import { encodePngDataUri } from './png';

const ROWS = [0, 1].map((rowIndex) =>
  Array.from({ length: 400 }, (_, index) => (index + rowIndex) % 256),
);

function encodeChunks() {
  const uri = encodePngDataUri({ width: 100, height: 2 }, Uint8Array.from(ROWS.flat()));
  const file = Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64');
  const chunks = [];
  for (let offset = 8; offset < file.length;) {
    const end = offset + 8 + file.readUInt32BE(offset);
    chunks.push({ body: file.subarray(offset + 4, end), checksum: file.readUInt32BE(end) });
    offset = end + 4;
  }
  return chunks;
}

describe('encodePngDataUri', () => {
  it('stores each row unfiltered in a valid zlib stream', () => {
    const imageData = encodeChunks()[1]?.body.subarray(4) ?? '';
    expect([...inflateSync(imageData)]).toEqual(ROWS.flatMap((row) => [0, ...row]));
  });

  it('ends each chunk with its CRC', () => {
    const chunks = encodeChunks();
    expect(chunks.map(({ checksum }) => checksum)).toEqual(chunks.map(({ body }) => crc32(body)));
  });
});
