import type { RdpFailureCode } from './connection-failure';
import type { FailureRow } from './failure-row';

export const RDP_FAILURE_ROWS: Record<RdpFailureCode, FailureRow> = {
  rdpProtocolError: {
    stage: 'connect',
    hopStatus: 'Invalid reply',
    fix: 'retry',
    getMessage: ({ hop, port }) =>
      `${hop} sent a reply that isn’t valid Remote Desktop. Check that port ${port} is its Remote Desktop port.`,
  },
  nlaUnsupported: {
    stage: 'connect',
    hopStatus: 'No Network Level Authentication',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} doesn’t offer Network Level Authentication, so no password was sent. Ask its administrator to turn it on in the Remote Desktop settings.`,
  },
  certificateChanged: {
    stage: 'verify',
    title: 'Server certificate changed',
    hopStatus: 'Certificate changed',
    fix: 'reviewCertificate',
    getMessage: ({ hop }) =>
      `The certificate of ${hop} isn’t the one you pinned, so no password was sent to it. Ask its administrator for the new fingerprint before you replace the pinned certificate.`,
  },
  pinUnreadable: {
    stage: 'verify',
    hopStatus: 'Trust record unreadable',
    fix: 'reviewTrust',
    getMessage: ({ hop }) =>
      `A pinned certificate can’t be read, and it may belong to ${hop}, so no password was sent. Remove the unreadable record from Trusted hosts, in Keys.`,
  },
  pinNotSaved: {
    stage: 'verify',
    hopStatus: 'Certificate not saved',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `The certificate of ${hop} couldn’t be saved. Check that this device has free storage.`,
  },
  credentialRejected: {
    stage: 'signIn',
    hopStatus: 'Password not accepted',
    fix: 'enterPassword',
    getMessage: ({ hop }) =>
      `${hop} didn’t accept the password. Enter it again, or check the username and domain.`,
  },
  accountLocked: {
    stage: 'signIn',
    hopStatus: 'Account locked',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} has locked this account after too many failed sign-ins. Wait a while, or ask its administrator to unlock it.`,
  },
  accountDisabled: {
    stage: 'signIn',
    hopStatus: 'Account disabled',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `This account is disabled on ${hop}. Ask its administrator to enable it, or use another account.`,
  },
  accountExpired: {
    stage: 'signIn',
    hopStatus: 'Account expired',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `This account has expired on ${hop}. Ask its administrator to extend it, or use another account.`,
  },
  passwordExpired: {
    stage: 'signIn',
    hopStatus: 'Password must be changed',
    fix: 'enterPassword',
    getMessage: ({ hop }) =>
      `${hop} needs this account’s password to be changed first. Change it at the computer or ask its administrator, then enter the new one.`,
  },
  accessDenied: {
    stage: 'signIn',
    hopStatus: 'Remote sign-in not allowed',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `This account may not sign in to ${hop} remotely, or not at this time. Ask its administrator to add it to Remote Desktop Users.`,
  },
  redirectRefused: {
    stage: 'connect',
    hopStatus: 'Redirected to another server',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `${hop} passed the session to another server, whose certificate you haven’t pinned. Ask its administrator for that server’s address, and connect to it directly.`,
  },
  sessionTakenOver: {
    stage: 'connect',
    hopStatus: 'Session taken over',
    fix: 'retry',
    getMessage: ({ hop }) => `Another connection took over your session on ${hop}.`,
  },
  signedOut: {
    stage: 'connect',
    hopStatus: 'Signed out',
    fix: 'retry',
    getMessage: ({ hop }) => `You signed out of ${hop}, or disconnected there.`,
  },
  endedByServer: {
    stage: 'connect',
    hopStatus: 'Session ended',
    fix: 'retry',
    getMessage: ({ hop }) => `An administrator or a time limit ended your session on ${hop}.`,
  },
};
