import { getProblemMessage, parseHostFile } from '../../../test/support/host-files';

const GATEWAY_FILE = 'full address:s:dc1\ngatewayhostname:s:gw.example.com\ngatewayusagemethod:i:';

describe('readHostFile with an .rdp file', () => {
  it.each([
    ['full address:s:dc1', { protocol: 'rdp', address: 'dc1', port: 3389, rdpDomain: null }],
    ['full address:s:dc1\nserver port:i:3390', { port: 3390 }],
    ['full address:s:dc1:3391\nserver port:i:3390', { address: 'dc1', port: 3391 }],
    ['full address:s:[2001:db8::1]:3390', { address: '2001:db8::1', port: 3390 }],
    ['full address:s:dc1\nusername:s:ana\ndomain:s:CORP', { username: 'ana', rdpDomain: 'CORP' }],
    ['full address:s:dc1\nusername:s:CORP\\ana', { username: 'ana', rdpDomain: 'CORP' }],
    ['full address:s:dc1\nusername:s:ana@corp.example', { username: 'ana@corp.example' }],
    ['full address : s : dc1', { address: 'dc1' }],
    ['full address:s:dc1\ngatewayhostname:s:\ngatewayusagemethod:i:1', { address: 'dc1' }],
  ])('reads %j', (text, expectedFields) => {
    expect(parseHostFile(text)).toMatchObject({ hosts: [expectedFields], skipped: [] });
  });

  it('skips a host that requires a gateway', () => {
    expect(parseHostFile(`${GATEWAY_FILE}1`)).toMatchObject({
      hosts: [],
      skipped: [{ lineNumber: 2, name: 'dc1', reason: expect.stringContaining('gw.example.com') }],
    });
  });

  it('imports the host and reports a fallback gateway', () => {
    expect(parseHostFile(`${GATEWAY_FILE}2`)).toMatchObject({
      hosts: [{ address: 'dc1' }],
      skipped: [{ name: 'gw.example.com' }],
    });
  });

  it.each(['0', '4'])('ignores the gateway when gatewayusagemethod is %s', (usageMethod) => {
    expect(parseHostFile(GATEWAY_FILE + usageMethod).skipped).toEqual([]);
  });

  it.each([
    ['no address', 'screen mode id:i:2', /names no computer/],
    ['a missing type', 'screen mode id:i:2\nfull address:dc1', /^Line 2 /],
    ['an invalid port', 'full address:s:dc1\nserver port:i:0', /^Line 2: The port/],
    ['two addresses', 'full address:s:dc1\nfull address:s:dc2', /^Lines 1 and 2 /],
  ])('rejects a file with %s', (_name, text, expectedMessage) => {
    expect(getProblemMessage(text)).toMatch(expectedMessage);
  });
});
