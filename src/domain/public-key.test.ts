import { formatAuthorizedKey, getAlgorithmLabel, getFingerprint, getKeyLabel } from './public-key';

const ED25519_KEY =
  'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIPRMNE/8qzc/xe6XaXs58ucviDx+urXb0Wgy6Hn/nrK8';
const RSA_1025_KEY =
  'ssh-rsa AAAAB3NzaC1yc2EAAAADAQABAAAAgQGVmMFPKD5G6nR/ocpBbajYSqJEfw7BpagrfNb3CBZjfGOjLMCrvjrKkqa+oKc+Fpir14KWWYTgA1m81dT9srlkXF3mMBzowVSLGpgDfPMZiKtyPCqEoKVkxAHnrIwMgpAywbc/D25cjnDlZEQ4FjFOAxVgALyMgmGll8uv2czM8Q==';
const ECDSA_384_KEY =
  'ecdsa-sha2-nistp384 AAAAE2VjZHNhLXNoYTItbmlzdHAzODQAAAAIbmlzdHAzODQAAABhBH2fTTG/RxhVFy2F40CcX+uAs/CxQYClsW3ZqVsdW3fWPkMM3o2ILT15GDo+B94gf4Pam4XDVEpxePGZtNpINaEYDN+/Qc2Q9zokKhpOhYkpfcpuiRqsOob86DYe6LuoPw==';

describe('getFingerprint', () => {
  it('returns what ssh-keygen -l prints', () => {
    expect(getFingerprint(ED25519_KEY)).toBe('SHA256:GzqX3DqALPDjbd1iJ//5CFd/b6fzH2bxl8h5Pbap2Eo');
  });
});

describe('getAlgorithmLabel', () => {
  it.each([
    ['ssh-ed25519', 'ED25519'],
    ['rsa-sha2-512', 'RSA'],
    ['ecdsa-sha2-nistp256', 'ECDSA'],
    ['ssh-future', 'ssh-future'],
  ])('maps %s to %s', (algorithm, expectedLabel) => {
    expect(getAlgorithmLabel(algorithm)).toBe(expectedLabel);
  });
});

describe('getKeyLabel', () => {
  it.each([
    ['ED25519', ED25519_KEY],
    ['RSA 1025', RSA_1025_KEY],
    ['ECDSA 384', ECDSA_384_KEY],
  ])('returns %s', (expectedLabel, publicKey) => {
    expect(getKeyLabel(publicKey)).toBe(expectedLabel);
  });
});

describe('formatAuthorizedKey', () => {
  it.each([
    ['ops@work', 'ops@work'],
    ["Zoë's iPad", 'Zoes-iPad'],
    ['a\nssh-rsa AAAA', 'a-ssh-rsa-AAAA'],
    ['$(date) `id`; "x"', 'date-id-x'],
    ['仕事', 'fairlead'],
  ])('writes the name %j as the comment %s', (name, expectedComment) => {
    expect(formatAuthorizedKey({ name, publicKey: ED25519_KEY })).toBe(
      `${ED25519_KEY} ${expectedComment}`,
    );
  });
});
