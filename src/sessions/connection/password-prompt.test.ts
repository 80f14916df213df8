import { findPasswordPromptIndex } from './password-prompt';

function findIndex(text: string, { instruction = '', echo = false } = {}): number {
  return findPasswordPromptIndex({ name: '', instruction, prompts: [{ text, echo }] });
}

describe('findPasswordPromptIndex', () => {
  it.each([
    'Password: ',
    'Password for ana@code.example.com:',
    "ana@router's password: ",
    'LDAP Password:',
    'Enter your password:',
  ])('accepts %j', (text) => {
    expect(findIndex(text)).toBe(0);
  });

  it.each([
    'Verification code: ',
    'One-time password (OATH) for `ana`: ',
    'Password & verification code: ',
    'Passcode or option (1-3): ',
    'OTP Password:',
    'New password: ',
    'Retype new password: ',
  ])('rejects %j', (text) => {
    expect(findIndex(text)).toBe(-1);
  });

  it('rejects a password prompt whose instruction describes a code', () => {
    expect(findIndex('Password:', { instruction: 'Enter the code from your token.' })).toBe(-1);
  });

  it('rejects a prompt that echoes', () => {
    expect(findIndex('Password:', { echo: true })).toBe(-1);
  });
});
