import { formatRoutes, getProblemMessage, parseHostFile } from '../../../test/support/host-files';

// test/engine/ssh-config-import.test.ts compares the resolved values with `ssh -G`.
describe('readHostFile with an OpenSSH config', () => {
  it('lists a jump host once, before its dependents', () => {
    const { hosts } = parseHostFile('Host web db\nProxyJump edge\nHost edge\nUser ops');
    expect(hosts.map((host) => host.label)).toEqual(['edge', 'web', 'db']);
  });

  it('creates a separate jump host for another user', () => {
    expect(formatRoutes('Host edge\nUser ops\nHost web\nProxyJump ana@edge')).toEqual({
      edge: 'ops@edge:22',
      'ana@edge': 'ana@edge:22',
      web: 'ana@edge:22 > web:22',
    });
  });

  it('creates a separate jump host for another route', () => {
    expect(formatRoutes('Host edge inner\nHost web\nProxyJump edge,inner')).toEqual({
      edge: 'edge:22',
      inner: 'inner:22',
      'inner via edge': 'edge:22 > inner:22',
      web: 'edge:22 > inner:22 > web:22',
    });
  });

  it('reuses a declared host when ProxyJump repeats its user and port', () => {
    const { hosts } = parseHostFile('Host edge\nUser ops\nHost web\nProxyJump ops@edge:22');
    expect(hosts.map((host) => host.label)).toEqual(['edge', 'web']);
  });

  it('returns the first IdentityFile with its tokens expanded', () => {
    const { hosts } = parseHostFile('Host web\nIdentityFile "%d/my keys/%h"\nIdentityFile other');
    expect(hosts[0]?.identityFile).toBe('~/my keys/web');
  });

  it.each([
    ['another program', 'ProxyCommand cloudflared access ssh --hostname %h', /ProxyCommand/],
    ['a remote command', 'ProxyCommand ssh edge nc %h %p', /ProxyCommand/],
    ['another forward target', 'ProxyCommand ssh -W localhost:2200 edge', /ProxyCommand/],
    ['another config file', 'ProxyCommand ssh -F other -W %h:%p edge', /ProxyCommand/],
    ['a routing -o option', 'ProxyCommand ssh -o Port=2200 -W %h:%p edge', /ProxyCommand/],
    ['a shell variable', 'ProxyCommand ssh -W %h:%p -l $USER edge', /ProxyCommand/],
    ['an ambiguous route', 'ProxyJump none\nProxyCommand ssh -W %h:%p edge', /line 3/],
    ['a loop', 'ProxyJump web', /loop/],
    ['four jump hosts', 'ProxyJump a,b,c,d', /at most 3/],
    ['an empty hop', 'ProxyJump a,,b', /user@host:port/],
    ['an invalid port', 'Port 70000', /port “70000”/],
    ['an invalid address', 'HostName 10.0.4.11;', /address “10.0.4.11;”/],
    ['an undecidable Match', 'Match exec "on-vpn"\nProxyJump edge', /Match/],
    ['canonicalisation', 'CanonicalizeHostname yes\nCanonicalDomains example.com', /HostName/],
  ])('skips a host with %s and names the line', (_name, directives, expectedReason) => {
    const { hosts, skipped } = parseHostFile(`Host web\n${directives}`);
    expect(hosts).toEqual([]);
    expect(skipped).toContainEqual({
      lineNumber: 2,
      name: 'web',
      reason: expect.stringMatching(expectedReason),
    });
  });

  it('skips the dependents of a jump host that cannot be imported', () => {
    const { skipped } = parseHostFile('Host edge\nProxyCommand nc %h %p\nHost web\nProxyJump edge');
    expect(skipped.map((entry) => entry.name)).toEqual(['edge', 'web']);
  });

  it('imports a host that an undecidable Match block cannot affect', () => {
    const config = 'Host web\nMatch host *.corp exec "on-vpn"\nProxyJump edge';
    expect(formatRoutes(config)).toEqual({ web: 'web:22' });
  });

  it.each(['Include conf.d/*', 'Match exec true', 'HostNmae 10.0.4.11', '; a comment'])(
    'reports the line “%s”',
    (line) => {
      expect(parseHostFile(`Host web\nUser ana\n${line}`).skipped).toMatchObject([
        { lineNumber: 3, name: line },
      ]);
    },
  );

  it.each([
    ['an Include above the first Host line', 'Include conf.d/*\nHost web db', ['web', 'db']],
    ['an Include in one Host block', 'Host web\nInclude routes\nHost db', ['web']],
    ['an Include in a later pattern', 'Host web db\nHost w*\nInclude routes', ['web']],
    ['an Include in an undecidable Match', 'Host web\nMatch exec on-vpn\nInclude vpn', ['web']],
    [
      'an Include for a jump host',
      'Host edge\nInclude a\nHost web\nProxyJump edge',
      ['edge', 'web'],
    ],
    ['a misspelt keyword', 'Host web\nProxyJmp edge\nHost db\nUser ana', ['web']],
    ['a title above the first Host line', 'My servers\nHost web\nUser ana', []],
  ])('marks the hosts that %s can change', (_name, config, expectedLabels) => {
    const uncertainHosts = parseHostFile(config).hosts.filter((host) => host.isUncertain);
    expect(uncertainHosts.map((host) => host.label)).toEqual(expectedLabels);
  });

  it.each(['HostName', 'HostName "web', 'Host'])('rejects the malformed line “%s”', (line) => {
    expect(getProblemMessage(`Host web\r\n\r\n${line}\r\nUser ana`)).toMatch(/^Line 3 /);
  });
});
