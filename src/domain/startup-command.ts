import { z } from 'zod';

/** A PTY in canonical mode holds 1,024 bytes per line on macOS and the BSDs. */
const MAX_STARTUP_COMMAND_LENGTH = 1_000;

/** Attaches to the tmux session named `fairlead`, and creates it if it does not exist. */
export const TMUX_STARTUP_COMMAND = 'tmux new-session -A -s fairlead';

/** Parses the Host Editor's field. An empty field gives null. */
export const startupCommandSchema = z
  .string()
  .trim()
  .max(MAX_STARTUP_COMMAND_LENGTH, 'Use 1,000 characters or fewer.')
  .regex(/^[\x20-\x7e\xa0-\uffff]*$/, 'Use one line. Separate commands with a semicolon.')
  .transform((command) => command || null);
