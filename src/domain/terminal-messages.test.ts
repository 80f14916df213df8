import {
  formatAppMessage,
  parseAppMessage,
  parsePageMessage,
  type AppMessage,
} from './terminal-messages';

describe('parsePageMessage', () => {
  it('returns a valid message', () => {
    const message = { type: 'resized', size: { columns: 80, rows: 24 } };
    expect(parsePageMessage(JSON.stringify(message))).toEqual(message);
  });

  it('returns null for text that is not JSON', () => {
    expect(parsePageMessage('{')).toBeNull();
  });

  it.each([
    { type: 'unknown' },
    { type: 'resized', size: { columns: 0, rows: 24 } },
    { type: 'reply', data: 'not base64' },
    { type: 'input', input: { kind: 'key', key: 'Shift', modifiers: {} } },
    { type: 'linkActivated', url: 'javascript:alert(1)' },
    { type: 'linkActivated', url: 'file:///notes.txt' },
  ])('returns null for %j', (message) => {
    expect(parsePageMessage(JSON.stringify(message))).toBeNull();
  });
});

describe('parseAppMessage', () => {
  it.each<AppMessage>([
    { type: 'output', data: 'YWJj', isStale: false },
    { type: 'output', data: 'YWJj', isStale: true },
    { type: 'output', data: '', isStale: false },
    { type: 'find', query: 'output:', step: 'first' },
  ])('reverses formatAppMessage for %j', (message) => {
    expect(parseAppMessage(formatAppMessage(message))).toEqual(message);
  });

  it('drops the spaces after the data of an output message', () => {
    const text = formatAppMessage({ type: 'output', data: 'YWJj  ', isStale: false });
    expect(parseAppMessage(text)).toMatchObject({ data: 'YWJj' });
  });
});
