/** The step that the failure screen offers first. */
export type FailureFix =
  | 'retry'
  | 'edit'
  | 'enterPassword'
  | 'reviewKey'
  | 'reviewCertificate'
  | 'reviewTrust'
  | 'openTerminal'
  | 'none';

interface MessageFields {
  /** The host that was being connected. */
  hop: string;
  endpoint: string;
  address: string;
  port: number;
  /** The jump host before `hop`, or null when `hop` is reached directly. */
  via: string | null;
}

export interface FailureRow {
  stage: 'reach' | 'verify' | 'signIn' | 'connect';
  /** Replaces the title that `stage` gives. */
  title?: string;
  hopStatus: string;
  fix: FailureFix;
  getMessage: (fields: MessageFields) => string;
  /** The fault lies with the jump host before the hop. */
  isJumpHostFault?: boolean;
}
