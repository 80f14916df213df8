import { parseWindowsAccount } from './windows-account';

describe('parseWindowsAccount', () => {
  it.each([
    ['alex', null, { username: 'alex', domain: null }],
    ['alex', 'CORP', { username: 'alex', domain: 'CORP' }],
    ['LAB\\alex', 'CORP', { username: 'alex', domain: 'LAB' }],
    ['.\\alex', 'CORP', { username: 'alex', domain: '.' }],
    ['alex@lab.example', 'CORP', { username: 'alex@lab.example', domain: null }],
    ['AzureAD\\alex@lab.example', null, { username: 'alex@lab.example', domain: 'AzureAD' }],
  ])('parses %s with the default domain %s', (username, defaultDomain, expected) => {
    expect(parseWindowsAccount(username, defaultDomain)).toEqual(expected);
  });
});
