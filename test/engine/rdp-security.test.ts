import { execFileSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AUTHORITY_SUBJECT, CERTIFICATE_SUBJECT } from '../../dev/servers/rdp-credentials';
import { DISCONNECT_REASONS } from '../../dev/servers/rdp-server';
import { findCommand } from '../../dev/servers/system-packages';
import { waitUntil } from '../../dev/servers/wait-until';
import { CREDENTIAL, LAYOUT, openDesktop, TestDesktop } from './support/rdp-connections';
import { SECURITY_PROTOCOLS, startScriptedRdpServer } from './support/scripted-rdp-server';
import { startRdpServer } from './support/servers';

/** Adds an authority to FreeRDP's trust store, $XDG_CONFIG_HOME/freerdp/certs. */
function trustAuthority(authorityPath: string): void {
  const configDirectory = path.dirname(authorityPath);
  const storeDirectory = path.join(configDirectory, 'freerdp/certs');
  cpSync(authorityPath, path.join(storeDirectory, 'authority.pem'));
  execFileSync(findCommand('openssl', 'openssl'), ['rehash', storeDirectory]);
  // Under Jest, process.env is a copy that native code does not see.
  const environmentPath = path.join(configDirectory, 'environment');
  writeFileSync(environmentPath, `XDG_CONFIG_HOME=${configDirectory}`);
  process.loadEnvFile(environmentPath);
}

describe('certificates', () => {
  it('reports the subject, validity and SHA-256 fingerprint', async () => {
    const server = await startRdpServer();
    const desktop = new TestDesktop();
    await desktop.connect(server);

    const certificate = server.getCertificate();
    expect(await desktop.connection.verify()).toEqual({
      subject: CERTIFICATE_SUBJECT,
      issuer: CERTIFICATE_SUBJECT,
      validFrom: new Date(certificate.validFrom).toISOString(),
      validTo: new Date(certificate.validTo).toISOString(),
      fingerprintSha256: certificate.fingerprint256,
    });
  });

  it('sends nothing inside TLS before authenticate', async () => {
    const server = await startScriptedRdpServer();
    await new TestDesktop().connect(server);
    await waitUntil(() => server.countOpenSockets() === 0);

    expect(server.decryptedMessages).toEqual([]);
  });

  it('sends nothing inside TLS when the certificate changes after verify', async () => {
    const server = await startScriptedRdpServer();
    const desktop = new TestDesktop();
    await desktop.connect(server);
    server.replaceCertificate();

    await expect(desktop.connection.authenticate(CREDENTIAL, LAYOUT)).rejects.toMatchObject({
      code: 'certificateChanged',
    });
    await waitUntil(() => server.countOpenSockets() === 0);
    expect(server.decryptedMessages).toEqual([]);
  });

  it('keeps the username out of the cleartext negotiation', async () => {
    const server = await startScriptedRdpServer({ stallsAt: 'nla' });
    new TestDesktop().signIn(server).catch(() => {});
    await waitUntil(() => server.hasStalled());

    expect(server.cleartextMessages).toHaveLength(2);
    expect(Buffer.concat(server.cleartextMessages).includes(CREDENTIAL.username)).toBe(false);
  });

  it('requires the pin for a certificate from a trusted authority', async () => {
    const server = await startRdpServer({ isCaSigned: true });
    trustAuthority(server.authorityPath);
    const desktop = new TestDesktop();
    await desktop.connect(server);
    expect(await desktop.connection.verify()).toMatchObject({ issuer: AUTHORITY_SUBJECT });
    server.replaceCertificate();

    await expect(desktop.connection.authenticate(CREDENTIAL, LAYOUT)).rejects.toMatchObject({
      code: 'certificateChanged',
    });
    expect(server.getEvents('logon')).toEqual([]);
  });

  it('does not follow a redirection', async () => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('redirect', server.address);

    expect(await desktop.waitForClose()).toEqual(['redirectRefused']);
  });
});

describe('Network Level Authentication', () => {
  it('refuses a server without NLA', async () => {
    const server = await startRdpServer({ security: 'tls' });

    await expect(new TestDesktop().connect(server)).rejects.toMatchObject({
      code: 'nlaUnsupported',
    });
  });

  it.each(['legacy', 'tls', 'rdstls'] as const)('refuses a downgrade to %s', async (name) => {
    const server = await startScriptedRdpServer({ protocol: SECURITY_PROTOCOLS[name] });

    await expect(new TestDesktop().connect(server)).rejects.toMatchObject({
      code: 'nlaUnsupported',
    });
    expect(server.cleartextMessages).toHaveLength(1);
  });

  it.each([
    { username: 'tester', domain: 'CORP' },
    { username: 'tester@corp.example', domain: null },
    { username: 'zoë', domain: null },
  ])('signs in as $username in the domain $domain', async ({ username, domain }) => {
    const server = await startRdpServer({ username });
    const desktop = new TestDesktop();
    await desktop.connect(server);
    await desktop.connection.authenticate({ ...CREDENTIAL, username, domain }, LAYOUT);
    await desktop.waitForPicture();

    expect(server.getEvents('logon')).toEqual([{ type: 'logon', username, domain: domain ?? '' }]);
  });

  it.each(['incorrect', ''])('rejects the password "%s"', async (password) => {
    const desktop = new TestDesktop();
    await desktop.connect(await startRdpServer());

    await expect(
      desktop.connection.authenticate({ ...CREDENTIAL, password }, LAYOUT),
    ).rejects.toMatchObject({ code: 'credentialRejected' });
  });

  it('accepts another credential after a rejected one', async () => {
    const desktop = new TestDesktop();
    await desktop.connect(await startRdpServer());
    await desktop.connection
      .authenticate({ ...CREDENTIAL, password: 'incorrect' }, LAYOUT)
      .catch(() => {});

    await expect(desktop.connection.authenticate(CREDENTIAL, LAYOUT)).resolves.toEqual({
      framebufferId: expect.any(Number),
    });
  });

  it.each([
    ['STATUS_LOGON_FAILURE', 'credentialRejected', 0xc000006d],
    ['STATUS_ACCOUNT_LOCKED_OUT', 'accountLocked', 0xc0000234],
    ['STATUS_ACCOUNT_DISABLED', 'accountDisabled', 0xc0000072],
    ['STATUS_ACCOUNT_EXPIRED', 'accountExpired', 0xc0000193],
    ['STATUS_PASSWORD_EXPIRED', 'passwordExpired', 0xc0000071],
    ['STATUS_PASSWORD_MUST_CHANGE', 'passwordExpired', 0xc0000224],
    ['STATUS_LOGON_TYPE_NOT_GRANTED', 'accessDenied', 0xc000015b],
  ])('reports %s as %s, after one attempt', async (_name, code, logonStatus) => {
    const server = await startScriptedRdpServer({ logonStatus });

    await expect(new TestDesktop().signIn(server)).rejects.toMatchObject({ code });
    expect(server.decryptedMessages).toHaveLength(1);
  });

  it.each([
    ['otherConnection', 'sessionTakenOver'],
    ['signOut', 'signedOut'],
    ['administrator', 'endedByServer'],
    ['idleTimeout', 'endedByServer'],
    ['insufficientPrivileges', 'accessDenied'],
  ] as const)('reports the disconnection reason %s as %s', async (reason, expectedCode) => {
    const { server, desktop } = await openDesktop();
    server.sendCommand('disconnect', DISCONNECT_REASONS[reason]);

    expect(await desktop.waitForClose()).toEqual([expectedCode]);
  });
});
