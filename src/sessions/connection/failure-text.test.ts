import { SSH_ERROR_CODES } from '@/services/ssh-client';
import { createTestHost } from '../../../test/support/test-records';
import { describeFailure } from './failure-text';

const hosts = ['bastion', 'gateway', 'db'].map((id) => createTestHost({ id }));

describe('describeFailure', () => {
  it('gives each engine error its own message', () => {
    const messages = SSH_ERROR_CODES.map(
      (code) => describeFailure({ code, hopIndex: 1 }, hosts).message,
    );
    expect(new Set(messages).size).toBe(SSH_ERROR_CODES.length);
  });

  it.each(SSH_ERROR_CODES)('names the hop at fault for %s', (code) => {
    const { message, faultHopIndex } = describeFailure({ code, hopIndex: 1 }, hosts);
    expect(message).toContain(hosts[faultHopIndex]?.label);
  });

  it('attributes refused forwarding to the jump host before the hop', () => {
    expect(describeFailure({ code: 'forwardingRefused', hopIndex: 2 }, hosts)).toMatchObject({
      title: 'Couldn’t reach db',
      faultHopIndex: 1,
    });
  });

  it('names the hop, not the target, in the title of a sign-in failure', () => {
    expect(describeFailure({ code: 'passwordRejected', hopIndex: 0 }, hosts).title).toBe(
      'Couldn’t sign in to bastion',
    );
  });
});
