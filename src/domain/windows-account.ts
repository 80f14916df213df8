export interface WindowsAccount {
  username: string;
  domain: string | null;
}

/** A domain inside `username` takes precedence over `defaultDomain`, the host's Domain field. */
export function parseWindowsAccount(
  username: string,
  defaultDomain: string | null,
): WindowsAccount {
  const separatorIndex = username.indexOf('\\');
  if (separatorIndex !== -1) {
    return {
      username: username.slice(separatorIndex + 1),
      domain: username.slice(0, separatorIndex) || null,
    };
  }
  // Windows resolves a user principal name only when the domain is empty.
  return { username, domain: username.includes('@') ? null : defaultDomain || null };
}
