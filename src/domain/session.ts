export type SessionKind = 'ssh' | 'sftp' | 'rdp';

export type SessionState =
  'connecting' | 'verifying' | 'authenticating' | 'open' | 'closed' | 'failed';
