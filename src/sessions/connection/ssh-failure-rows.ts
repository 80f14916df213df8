import type { FailureCode, RdpFailureCode } from './connection-failure';
import type { FailureRow } from './failure-row';

/** A Remote Desktop session also uses the rows for the network and for jump hosts. */
export const SSH_FAILURE_ROWS: Record<Exclude<FailureCode, RdpFailureCode>, FailureRow> = {
  nameNotResolved: {
    stage: 'reach',
    hopStatus: 'Address not found',
    fix: 'retry',
    getMessage: ({ hop, address }) =>
      `The address ${address} wasn’t found. Check its spelling, and your VPN if ${hop} needs one.`,
  },
  refused: {
    stage: 'reach',
    hopStatus: 'Connection refused',
    fix: 'retry',
    getMessage: ({ hop, port }) =>
      `${hop} refused the connection on port ${port}. Check the port, and that its server is running.`,
  },
  unreachable: {
    stage: 'reach',
    hopStatus: 'No route to this address',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `There’s no route to ${hop}. Check your network and VPN, and that Fairlead may use the local network.`,
  },
  timeout: {
    stage: 'reach',
    hopStatus: 'No answer',
    fix: 'retry',
    getMessage: ({ hop, via }) =>
      via === null
        ? `${hop} didn’t answer. Check the address and your network.`
        : `${hop} didn’t answer. Check the address, and that ${via} can reach it.`,
  },
  noBanner: {
    stage: 'reach',
    hopStatus: 'No SSH server answered',
    fix: 'retry',
    getMessage: ({ hop, port }) =>
      `Port ${port} of ${hop} is open, but no SSH server answered there. Check the port.`,
  },
  noCommonAlgorithm: {
    stage: 'connect',
    hopStatus: 'No secure algorithm in common',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} offers only encryption that Fairlead doesn’t accept. Ask its administrator to update its SSH server or turn on modern algorithms.`,
  },
  protocolError: {
    stage: 'connect',
    hopStatus: 'Invalid reply',
    fix: 'retry',
    getMessage: ({ hop, port }) =>
      `${hop} sent a reply that isn’t valid SSH. Check that port ${port} is its SSH port.`,
  },
  connectionLost: {
    stage: 'connect',
    hopStatus: 'Connection ended',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} ended the connection. It may be restarting, or limit how long and how often you can try to sign in.`,
  },
  keepaliveTimeout: {
    stage: 'connect',
    hopStatus: 'Stopped answering',
    fix: 'retry',
    getMessage: ({ hop }) => `${hop} stopped answering. Check your network.`,
  },
  forwardingRefused: {
    stage: 'reach',
    hopStatus: 'Forwarding refused',
    fix: 'retry',
    isJumpHostFault: true,
    getMessage: ({ via }) =>
      `${via ?? 'The jump host'} doesn’t allow forwarding. Ask its administrator to turn on AllowTcpForwarding, or pick another jump host.`,
  },
  forwardingFailed: {
    stage: 'reach',
    hopStatus: 'Not reachable from the jump host',
    fix: 'retry',
    getMessage: ({ hop, endpoint, via }) =>
      `${via ?? 'The jump host'} couldn’t connect to ${hop} at ${endpoint}. Check the address and port as the jump host sees them.`,
  },
  channelRefused: {
    stage: 'connect',
    hopStatus: 'Session refused',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} accepted your sign-in but refused to start a session. Ask its administrator what this account may do.`,
  },
  sftpUnavailable: {
    stage: 'connect',
    title: 'Couldn’t browse files',
    hopStatus: 'SFTP isn’t available',
    fix: 'openTerminal',
    getMessage: ({ hop }) =>
      `${hop} accepted your sign-in but doesn’t offer SFTP. Ask its administrator to turn it on. A terminal may still work.`,
  },
  cancelled: {
    stage: 'connect',
    hopStatus: 'Cancelled',
    fix: 'retry',
    getMessage: ({ hop }) => `The connection to ${hop} was cancelled.`,
  },
  hostMissing: {
    stage: 'connect',
    hopStatus: 'Host deleted',
    fix: 'none',
    getMessage: ({ hop }) => `${hop} has been deleted. Add it again from Hosts to connect.`,
  },
  jumpHostMissing: {
    stage: 'connect',
    hopStatus: 'Jump host missing',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `A jump host on the route to ${hop} has been deleted. Pick another, or choose to connect directly.`,
  },
  jumpHostNotSsh: {
    stage: 'connect',
    hopStatus: 'Jump host isn’t an SSH host',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `A jump host on the route to ${hop} isn’t an SSH host. Pick one that is.`,
  },
  jumpChainLoops: {
    stage: 'connect',
    hopStatus: 'Jump chain loops',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `The jump hosts of ${hop} lead back to one another. Pick a jump host outside the loop.`,
  },
  jumpChainTooLong: {
    stage: 'connect',
    hopStatus: 'Too many jump hosts',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `The route to ${hop} has more than three jump hosts. Pick a shorter route.`,
  },
  hostKeyChanged: {
    stage: 'verify',
    hopStatus: 'Host key changed',
    fix: 'reviewKey',
    getMessage: ({ hop }) =>
      `The host key of ${hop} isn’t the one you trusted, so no password or key was sent to it. Ask its administrator for the new fingerprint before you replace the stored key.`,
  },
  trustUnreadable: {
    stage: 'verify',
    hopStatus: 'Trust record unreadable',
    fix: 'reviewTrust',
    getMessage: ({ hop }) =>
      `A stored host key can’t be read, and it may belong to ${hop}, so no password or key was sent. Remove the unreadable record from Trusted hosts, in Keys.`,
  },
  trustNotSaved: {
    stage: 'verify',
    hopStatus: 'Host key not saved',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `The host key of ${hop} couldn’t be saved. Check that this device has free storage.`,
  },
  keyMissing: {
    stage: 'signIn',
    hopStatus: 'Key needed',
    fix: 'edit',
    getMessage: ({ hop }) => `${hop} asks for a key, and none is chosen for it. Choose a key.`,
  },
  keyUnreadable: {
    stage: 'signIn',
    hopStatus: 'Key not in the keychain',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `The private key for ${hop} isn’t in this device’s keychain. Import it again, or choose another key.`,
  },
  keyUnusable: {
    stage: 'signIn',
    hopStatus: 'Key can’t be used',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `The private key for ${hop} couldn’t be opened. Import it again, or choose another key.`,
  },
  keyRejected: {
    stage: 'signIn',
    hopStatus: 'Key not accepted',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} didn’t accept your key. Check the username, and that the public key is in ~/.ssh/authorized_keys there.`,
  },
  passwordRejected: {
    stage: 'signIn',
    hopStatus: 'Password not accepted',
    fix: 'enterPassword',
    getMessage: ({ hop }) =>
      `${hop} didn’t accept the password. Enter it again, or check the username.`,
  },
  answerRejected: {
    stage: 'signIn',
    hopStatus: 'Answer not accepted',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `${hop} didn’t accept your answer. If it asked for a code, try again with a new one.`,
  },
  passwordOrAnswerRejected: {
    stage: 'signIn',
    hopStatus: 'Password or code not accepted',
    fix: 'enterPassword',
    getMessage: ({ hop }) => `${hop} didn’t accept the password or the code. Enter both again.`,
  },
  noAuthMethod: {
    stage: 'signIn',
    hopStatus: 'No sign-in method in common',
    fix: 'edit',
    getMessage: ({ hop }) =>
      `${hop} asks for a sign-in that Fairlead can’t give. Check the username, or ask its administrator to allow a key or a password.`,
  },
  unexpected: {
    stage: 'connect',
    hopStatus: 'Something went wrong',
    fix: 'retry',
    getMessage: ({ hop }) =>
      `Something went wrong while connecting to ${hop}. If it happens again, use Report a problem in Settings.`,
  },
};
