// Room for a legal notice. Laying out more would stall the interface.
const MAX_SERVER_TEXT_LENGTH = 8_000;

const ESCAPE_SEQUENCE_PATTERN = /\x1b\[[0-9;?]*[@-~]/g;
/** C0 and C1 controls except tab and line feed, and the bidirectional overrides. */
const CONTROL_PATTERN = /[\x00-\x08\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

/** Reduces a banner or a prompt, which the server wrote for a terminal, to plain text. */
export function sanitizeServerText(text: string): string {
  return text
    .slice(0, MAX_SERVER_TEXT_LENGTH)
    .replace(ESCAPE_SEQUENCE_PATTERN, '')
    .replace(CONTROL_PATTERN, '')
    .replace(/^\n+/, '')
    .trimEnd();
}
