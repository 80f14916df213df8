export type AuthorizeOutcome = 'added' | 'present';

export const AUTHORIZE_MARKERS: Record<AuthorizeOutcome, string> = {
  added: 'fairlead-key-added',
  present: 'fairlead-key-present',
};

// The blob alone identifies a key, so a line that restricts it with options is never duplicated.
const AUTHORIZE_SCRIPT = `
  set -e;
  read -r algorithm blob comment;
  umask 077;
  cd;
  file=.ssh/authorized_keys;
  mkdir -p .ssh;
  chmod 700 .ssh;
  touch $file;
  chmod 600 $file;
  if grep -v "^[[:space:]]*#" $file | grep -qF "$blob"; then
    echo ${AUTHORIZE_MARKERS.present};
  else
    if [ -n "$(tail -c 1 $file)" ]; then echo >> $file; fi;
    echo "$algorithm $blob $comment" >> $file;
    echo ${AUTHORIZE_MARKERS.added};
  fi
`;

/**
 * Adds the authorized_keys line on its standard input. The script is one line without `'`, `!` or
 * `\`, so a POSIX, csh or fish login shell passes it to sh unchanged.
 */
export const AUTHORIZE_COMMAND = `exec sh -c '${AUTHORIZE_SCRIPT.trim().replace(/\s+/g, ' ')}'`;

/**
 * Returns null unless the script completed. The exit status cannot prove that: a forced command
 * exits with 0 without running it. The login shell's startup files may print other text.
 */
export function parseAuthorizeOutput(stdout: string): AuthorizeOutcome | null {
  const outcomes = ['added', 'present'] as const;
  return outcomes.find((outcome) => stdout.includes(`${AUTHORIZE_MARKERS[outcome]}\n`)) ?? null;
}
