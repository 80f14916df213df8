import { formatAppMessage } from '@/domain/terminal-messages';
import { MAX_MESSAGE_BYTES, MAX_MESSAGES_IN_FLIGHT, OutputStream } from './output-stream';
import { MAX_REPLAY_BYTES } from './replay-buffer';

function attachPage(stream: OutputStream) {
  const messages: { text: string; isStale: boolean }[] = [];
  let parsedCount = 0;
  stream.attach((message) => {
    if (message.type === 'output') {
      const text = Buffer.from(message.data, 'base64').toString();
      messages.push({ text, isStale: message.isStale });
    }
  });
  return {
    messages,
    parseAll(privateModes: number[] = []): string {
      for (; parsedCount < messages.length; parsedCount += 1) {
        stream.handleParsed(privateModes);
      }
      return messages.map((message) => message.text).join('');
    },
  };
}

function encode(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

describe('OutputStream', () => {
  const longOutput = '0123456789\n'.repeat(MAX_MESSAGE_BYTES);

  it('holds output until a page is attached', () => {
    const stream = new OutputStream();
    stream.write(encode('early'));
    expect(attachPage(stream).messages).toEqual([{ text: 'early', isStale: false }]);
  });

  it('limits the messages in flight', () => {
    const stream = new OutputStream();
    stream.write(encode(longOutput));
    expect(attachPage(stream).messages).toHaveLength(MAX_MESSAGES_IN_FLIGHT);
  });

  it('gives full messages different lengths', () => {
    const stream = new OutputStream();
    const lengths = new Set<number>();
    stream.write(encode(longOutput));
    stream.attach((message) => lengths.add(formatAppMessage(message).length));
    expect(lengths.size).toBe(MAX_MESSAGES_IN_FLIGHT);
  });

  it('delivers every byte in order', () => {
    const stream = new OutputStream();
    stream.write(encode(longOutput));
    stream.write(encode('end'));
    expect(attachPage(stream).parseAll()).toBe(`${longOutput}end`);
  });

  it('does not acknowledge bytes before the page has parsed them', () => {
    const stream = new OutputStream();
    const onParsed = jest.fn();
    attachPage(stream);
    stream.write(encode('abc'), onParsed);
    expect(onParsed).not.toHaveBeenCalled();
  });

  it('acknowledges each byte once across a replaced page', () => {
    const stream = new OutputStream();
    const onParsed = jest.fn();
    stream.write(encode('parsed'), onParsed);
    attachPage(stream).parseAll();
    stream.write(encode('lost'), onParsed);
    attachPage(stream).parseAll();
    expect(onParsed.mock.calls).toEqual([[6], [4]]);
  });

  it('marks only what an earlier page received as stale', () => {
    const stream = new OutputStream();
    stream.write(encode('old'));
    attachPage(stream).parseAll();
    stream.detach();
    stream.write(encode('new'));
    expect(attachPage(stream).messages).toEqual([
      { text: 'old', isStale: true },
      { text: 'new', isStale: false },
    ]);
  });

  it('repaints the same output for each replaced page', () => {
    const stream = new OutputStream();
    stream.write(encode('once'));
    attachPage(stream).parseAll();
    attachPage(stream).parseAll();
    expect(attachPage(stream).parseAll()).toBe('once');
  });

  describe('after more output than the replay buffer holds', () => {
    function getReplay(privateModes: number[]): string {
      const stream = new OutputStream();
      stream.write(encode(longOutput.repeat(4)));
      attachPage(stream).parseAll(privateModes);
      return attachPage(stream).parseAll();
    }

    it('replays a bounded amount', () => {
      expect(getReplay([]).length).toBeLessThanOrEqual(MAX_REPLAY_BYTES);
    });

    it('starts with the evicted modes and then a whole line', () => {
      const expectedStart = '\x1b[?1h\x1b[?1049h0123456789\n';
      expect(getReplay([1, 1049]).slice(0, expectedStart.length)).toBe(expectedStart);
    });
  });
});
