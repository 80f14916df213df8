import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import dayjs from 'dayjs';
import type { RdpCertificate, RdpErrorCode } from '@/services/rdp-client';

export interface FakeRdpServerConfig {
  /** The error of `connect`. `timeout` arrives after the step timeout. */
  fault: RdpErrorCode | null;
  /** The error of `authenticate`, whatever the password. */
  signInFault: RdpErrorCode | null;
  /** Incrementing it changes the certificate. */
  certificateVersion: number;
  /** False keeps the layout of the sign-in. */
  canResize: boolean;
}

export const DEFAULT_RDP_SERVER_CONFIG: FakeRdpServerConfig = {
  fault: null,
  signInFault: null,
  certificateVersion: 0,
  canResize: true,
};

/** Returns the same fingerprint for the same arguments, so that sample pins can name it. */
export function getFakeCertificate(address: string, port: number, version = 0): RdpCertificate {
  const digest = sha256(new TextEncoder().encode(`${address.toLowerCase()} ${port} ${version}`));
  const subject = `CN=WIN-${hex
    .encode(sha256(new TextEncoder().encode(address)))
    .slice(0, 8)
    .toUpperCase()}`;
  const issueDate = dayjs().subtract(version === 0 ? 60 : 2, 'day');
  return {
    subject,
    issuer: subject,
    validFrom: issueDate.toISOString(),
    validTo: issueDate.add(6, 'month').toISOString(),
    fingerprintSha256: hex
      .encode(digest)
      .toUpperCase()
      .replace(/..(?!$)/g, '$&:'),
  };
}
