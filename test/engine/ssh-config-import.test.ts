import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { findCommand } from '../../dev/servers/system-packages';
import { listRoute, parseHostFile } from '../support/host-files';

interface Endpoint {
  address: string | undefined;
  username: string | undefined;
  port: number;
}

const CONFIGS: Record<string, { aliases: string[]; text: string }> = {
  'defaults and patterns': {
    aliases: ['web1', 'web2', 'web10', 'db.prod', 'legacy.prod', 'NAS', 'v6'],
    text: String.raw`
      ServerAliveInterval 30
      Host web?
        User deploy
      Host web1 web2 web10
        HostName %h.Example.COM
        User ignored-unless-web10
      Host *.prod !legacy.*
        Port 2200
      Host db.prod legacy.prod
        hostname=10.0.4.11   # moved in March
        Port = 2201
      Host NAS
        User "CORP\\ana"
      Host nas*
        Port 1
      Host v6
        HostName 2001:db8::1
        User 'ana@example.com'
      Host web1
        Port 2022
      Host *
        IdentityFile ~/.ssh/id_ed25519
        User fallback`,
  },
  'ProxyJump chains': {
    aliases: ['edge', 'inner', 'db', 'cache', 'vault', 'direct', 'deep', 'by-token', 'by-url'],
    text: `
      Host edge
        HostName 203.0.113.7
        User ops
        Port 2222
        ProxyJump none
      Host inner
        HostName 10.0.0.2
      Host db
        ProxyJump inner
      Host cache
        ProxyJump ana@198.51.100.9:2200,root@inner
      Host vault
        ProxyJump inner,[2001:db8::2]:2022
      Host direct
        ProxyJump none
      Host deep
        ProxyJump db
      Host by-token
        User ana
        ProxyJump %r@edge
      Host by-url
        ProxyJump ssh://audit@edge:22
      Host * !198.51.100.*
        ProxyJump edge`,
  },
  'ProxyCommand with ssh -W': {
    aliases: ['bastion', 'app', 'queue', 'mail', 'build', 'local', 'first-wins'],
    text: `
      Host bastion
        HostName bastion.example.com
        User ops
      Host app
        HostName 10.1.0.5
        ProxyCommand ssh -W %h:%p bastion
      Host queue
        Port 2022
        ProxyCommand /usr/bin/ssh -q ana@app -p 2200 -W [%h]:%p
      Host mail
        ProxyCommand ssh -l audit -o StrictHostKeyChecking=no -qW "%h:%p" ignored@bastion
      Host build
        ProxyCommand ssh -J bastion -W %h:%p 10.1.0.9
      Host local
        ProxyCommand none
      Host first-wins
        ProxyJump app
        ProxyCommand ssh -W %h:%p bastion`,
  },
  'Match blocks': {
    aliases: ['edge', 'wiki', 'shop'],
    text: `
      Host edge
        HostName 203.0.113.7
      Host wiki
        HostName wiki.corp.example
      Host shop
      Match host *.corp.example,!edge.*
        ProxyJump edge
      Match !originalhost wiki,edge
        Port 2200
      Match all
        User ana`,
  },
};

let directory: string;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fairlead-ssh-config-'));
});

afterAll(() => {
  rmSync(directory, { recursive: true });
});

/** Returns the route that OpenSSH takes for `sshArguments`. `ssh -G` opens no connection. */
function resolveWithOpenSsh(configPath: string, sshArguments: string[]): Endpoint[] {
  const command = findCommand('ssh', 'openssh-client');
  const output = execFileSync(command, ['-G', '-T', '-F', configPath, ...sshArguments], {
    encoding: 'utf8',
  });
  const getValue = (keyword: string): string | undefined =>
    new RegExp(`^${keyword} (.*)$`, 'm').exec(output)?.[1];
  const endpoint = {
    address: getValue('hostname'),
    username: getValue('user'),
    port: Number(getValue('port')),
  };

  // ssh expands these tokens when it starts the proxy, so `ssh -G` prints them unexpanded.
  const expandTokens = (text: string): string =>
    text
      .replaceAll('%h', String(endpoint.address))
      .replaceAll('%p', String(endpoint.port))
      .replaceAll('%r', String(endpoint.username));
  const proxyJump = getValue('proxyjump');
  const proxyCommand = getValue('proxycommand');
  if (proxyJump) {
    return [...resolveWithOpenSsh(configPath, getJumpArguments(expandTokens(proxyJump))), endpoint];
  }
  if (proxyCommand) {
    const proxyArguments = expandTokens(proxyCommand).replaceAll('"', '').split(' ').slice(1);
    return [...resolveWithOpenSsh(configPath, proxyArguments), endpoint];
  }
  return [endpoint];
}

/** For `ProxyJump a,b,user@c:port`, OpenSSH runs `ssh -l user -p port -J a,b c`. */
function getJumpArguments(proxyJump: string): string[] {
  const hops = proxyJump.split(',');
  // `ssh -G` prints an IPv4 or IPv6 address in brackets.
  const [, username, hostname = '', port] =
    /^(?:(.+)@)?(\[.+\]|[^:]+)(?::(\d+))?$/.exec(hops.pop() ?? '') ?? [];
  return [
    ...(username ? ['-l', username] : []),
    ...(port ? ['-p', port] : []),
    ...(hops.length > 0 ? ['-J', hops.join(',')] : []),
    hostname.replace(/[[\]]/g, ''),
  ];
}

describe.each(Object.entries(CONFIGS))('a config with %s', (_name, { aliases, text }) => {
  it.each(aliases)('imports %s with the route that ssh -G prints', (alias) => {
    const configPath = path.join(directory, 'config');
    writeFileSync(configPath, text);
    const { hosts } = parseHostFile(text);

    const importedRoute = hosts
      .filter((host) => host.label === alias)
      .flatMap((host) => listRoute(host, hosts))
      // Without a User line, ssh uses the local account and the app asks when it connects.
      .map(({ address, username, port }) => ({
        address,
        username: username || userInfo().username,
        port,
      }));

    expect(importedRoute).toEqual(resolveWithOpenSsh(configPath, [alias]));
  });
});
