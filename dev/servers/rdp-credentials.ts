import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findCommand } from './system-packages';
import { TEST_LOGIN } from './test-logins';

export const CERTIFICATE_SUBJECT = 'CN=WIN-TEST';
export const AUTHORITY_SUBJECT = 'CN=Fairlead Test CA';

interface CertificateFiles {
  certificatePath: string;
  keyPath: string;
}

function createCertificate(
  { certificatePath, keyPath }: CertificateFiles,
  subject: string,
  authority: CertificateFiles | null,
): void {
  execFileSync(
    findCommand('openssl', 'openssl'),
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '180'],
      ...['-subj', `/${subject}`, '-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1'],
      ...['-keyout', keyPath, '-out', certificatePath],
      ...(authority ? ['-CA', authority.certificatePath, '-CAkey', authority.keyPath] : []),
    ],
    { stdio: 'pipe' },
  );
}

/** Writes certificate.pem and key.pem in `directory`, and authority.pem if `isCaSigned`. */
export function writeCertificate(directory: string, isCaSigned = false): CertificateFiles {
  const getFiles = (certificateName: string, keyName: string): CertificateFiles => ({
    certificatePath: path.join(directory, certificateName),
    keyPath: path.join(directory, keyName),
  });
  const authority = isCaSigned ? getFiles('authority.pem', 'authority-key.pem') : null;
  if (authority) {
    createCertificate(authority, AUTHORITY_SUBJECT, null);
  }
  const files = getFiles('certificate.pem', 'key.pem');
  createCertificate(files, CERTIFICATE_SUBJECT, authority);
  return files;
}

export function readCertificate(certificatePath: string): X509Certificate {
  return new X509Certificate(readFileSync(certificatePath));
}

/** Writes the NTLM account file of a FreeRDP server. The test account is valid in any domain. */
export function writeAccountFile(directory: string, username: string): string {
  const accountsPath = path.join(directory, 'accounts.sam');
  const hashArguments = ['-u', username, '-p', TEST_LOGIN.password, '-f', 'sam'];
  writeFileSync(
    accountsPath,
    execFileSync(findCommand('winpr-hash3', 'winpr3-utils'), hashArguments),
  );
  return accountsPath;
}
