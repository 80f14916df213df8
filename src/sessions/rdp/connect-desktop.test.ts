import { getTrustScope } from '@/domain/trust';
import { RDP_ERROR_CODES } from '@/services/rdp-client';
import { hostsAtom, rdpCertPinCollection, rdpCertPinsAtom } from '@/state/collections';
import { loadState } from '@/state/load-state';
import { readSecret } from '@/state/secrets';
import { getStorageKey } from '@/state/storage/collection';
import { saveRdpCertPin } from '@/state/trust';
import { REJECTED_PASSWORD } from '../../../dev/ssh-server.fake';
import {
  waitForCertificatePrompt,
  waitForCredentialPrompt,
} from '../../../test/support/connection-prompts';
import {
  openTestDesktop,
  storeDesktopHost,
  storePinnedHost,
} from '../../../test/support/desktop-sessions';
import { storeTrustedHost } from '../../../test/support/fake-hosts';
import { getFailureText } from '../../../test/support/shell-sessions';
import { createTestContext } from '../../../test/support/test-context';
import { waitForOutcome } from '../../../test/support/wait-for-state';
import { describeCloseReason } from '../connection/close-text';
import { cancelSession, connectSession, removeSession } from '../connection/session-lifecycle';
import { createDesktopSession } from './desktop-session';

async function createFixture() {
  const context = createTestContext();
  await loadState(context, 'dark');
  const { rdp } = context.services;
  return {
    context,
    rdp,
    startSession: () => createDesktopSession(context, 'reception'),
    listSignIns: () => rdp.connections.flatMap(({ signIns }) => signIns),
    listFingerprints: () =>
      [...context.store.get(rdpCertPinsAtom).values()].map((pin) => pin.fingerprintSha256),
  };
}

describe('the certificate check', () => {
  it('sends no credential when the user declines the first certificate', async () => {
    const { context, startSession, listSignIns } = await createFixture();
    await storeDesktopHost(context);
    const sessionId = startSession();

    (await waitForCertificatePrompt(context)).cancel();

    expect((await waitForOutcome(context, sessionId)).state).toBe('closed');
    expect(listSignIns()).toEqual([]);
  });

  it('does not ask again for a pinned certificate', async () => {
    const { context, startSession } = await createFixture();
    await storeDesktopHost(context);
    const sessionId = startSession();
    (await waitForCertificatePrompt(context)).trust();
    await waitForOutcome(context, sessionId);

    expect((await waitForOutcome(context, startSession())).state).toBe('open');
  });

  it('blocks a changed certificate', async () => {
    const { context, rdp, startSession, listSignIns } = await createFixture();
    await storePinnedHost(context);
    rdp.configureServers({ certificateVersion: 1 });
    const sessionId = startSession();

    (await waitForCertificatePrompt(context)).cancel();

    const session = await waitForOutcome(context, sessionId);
    expect(getFailureText(session)?.title).toBe('Server certificate changed');
    expect(listSignIns()).toEqual([]);
  });

  it('keeps only the new pin after a replacement', async () => {
    const { context, rdp, startSession, listFingerprints } = await createFixture();
    await storePinnedHost(context);
    rdp.configureServers({ certificateVersion: 1 });
    const sessionId = startSession();
    const prompt = await waitForCertificatePrompt(context);

    prompt.trust();
    await waitForOutcome(context, sessionId);

    expect(listFingerprints()).toEqual([prompt.certificate.fingerprintSha256]);
  });

  it('does not replace a pin that was stored while its prompt was open', async () => {
    const { context, startSession } = await createFixture();
    const host = await storeDesktopHost(context);
    startSession();
    const prompt = await waitForCertificatePrompt(context);
    await saveRdpCertPin(context, getTrustScope(host, []), 'AA:BB');

    prompt.trust();

    expect((await waitForCertificatePrompt(context)).verdict.status).toBe('changed');
  });

  it('reports a different pin of the same address on another jump chain', async () => {
    const { context, startSession } = await createFixture();
    const host = await storeDesktopHost(context);
    await saveRdpCertPin(context, getTrustScope(host, [{ address: 'gate', port: 22 }]), 'AA:BB');
    startSession();

    const { verdict } = await waitForCertificatePrompt(context);

    expect(verdict).toEqual({ status: 'unknown', hasOtherPinOnOtherChain: true });
  });

  it('blocks the sign-in while a pin is unreadable', async () => {
    const { context, startSession } = await createFixture();
    await storeDesktopHost(context);
    await context.services.keyValueStore.writeValues([
      [getStorageKey(rdpCertPinCollection, 'damaged'), '{'],
    ]);
    await loadState(context, 'dark');

    expect((await waitForOutcome(context, startSession())).failure?.code).toBe('pinUnreadable');
  });
});

describe('the sign-in', () => {
  it('sends the domain of DOMAIN\\user separately', async () => {
    const { connection } = await openTestDesktop({ username: 'LAB\\alex', rdpDomain: 'CORP' });
    expect(connection.signIns[0]?.credential).toEqual({
      username: 'alex',
      domain: 'LAB',
      password: 'secret',
    });
  });

  it.each([
    ['accepted', 'accepted'],
    [REJECTED_PASSWORD, null],
  ])('saves the typed password "%s" as %s', async (password, expectedSecret) => {
    const { context, startSession } = await createFixture();
    await storePinnedHost(context, { password: undefined });
    const sessionId = startSession();

    (await waitForCredentialPrompt(context)).answerAndSave(password);
    await waitForOutcome(context, sessionId);

    const secretRef = context.store.get(hostsAtom).get('reception')?.secretRef ?? null;
    expect(await readSecret(context, secretRef)).toBe(expectedSecret);
  });

  it('gives each engine error its own message', async () => {
    const { context, rdp, startSession } = await createFixture();
    await storePinnedHost(context);
    const messages = new Set<string | undefined>();

    for (const signInFault of RDP_ERROR_CODES) {
      rdp.configureServers({ signInFault });
      messages.add(getFailureText(await waitForOutcome(context, startSession()))?.message);
    }

    expect(messages.size).toBe(RDP_ERROR_CODES.length);
  });
});

describe('the connection', () => {
  it('is carried by the last jump host', async () => {
    const { context, rdp, startSession } = await createFixture();
    await storePinnedHost(context, {}, [await storeTrustedHost(context, { id: 'bastion' })]);

    await waitForOutcome(context, startSession());

    expect(rdp.connections[0]?.target?.jumpConnection).toBe(context.services.ssh.connections[0]);
  });

  it('is closed when the user cancels during the certificate prompt', async () => {
    const { context, rdp, startSession } = await createFixture();
    await storeDesktopHost(context);
    const sessionId = startSession();
    await waitForCertificatePrompt(context);

    cancelSession(context, sessionId);

    expect(rdp.connections[0]?.isEnded).toBe(true);
  });

  it('is closed when the session is removed', async () => {
    const { context, sessionId, connection } = await openTestDesktop();
    removeSession(context, sessionId);
    expect(connection.isEnded).toBe(true);
  });

  it('says that another connection took the session over', async () => {
    const { context, sessionId, connection } = await openTestDesktop();

    connection.drop('sessionTakenOver');

    const { closeReason, hops } = await waitForOutcome(context, sessionId);
    const hosts = hops.map(({ host }) => host);
    expect(closeReason && describeCloseReason(closeReason, hosts)).toBe(
      'Another connection took over your session on reception.',
    );
  });

  it('takes input again after a reconnect', async () => {
    const { context, sessionId, desktop, connection } = await openTestDesktop();
    connection.drop('connectionLost');
    connectSession(context, sessionId);
    await waitForOutcome(context, sessionId);

    desktop.keyboard.typeText('a');

    expect(context.services.rdp.connections[1]?.inputs).toEqual([{ type: 'text', text: 'a' }]);
  });
});
