/** The wait for a shell that prints nothing. */
const FIRST_OUTPUT_TIMEOUT_MS = 2_000;

/** A pause in output of this length is taken to mean that the prompt is showing. */
const OUTPUT_IDLE_MS = 200;

export interface StartupScheduler {
  handleOutput(): void;
  /** Sends the command now, unless it was sent or cancelled. */
  flush(): void;
  cancel(): void;
}

/**
 * Calls `sendCommand` once, when the login output pauses. Text sent earlier is echoed twice, and a
 * login script that resets the terminal discards it.
 */
export function scheduleStartupCommand(sendCommand: () => void): StartupScheduler {
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(flush, FIRST_OUTPUT_TIMEOUT_MS);

  function cancel(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
    }
  }

  function flush(): void {
    if (timer !== null) {
      cancel();
      sendCommand();
    }
  }

  function handleOutput(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = setTimeout(flush, OUTPUT_IDLE_MS);
    }
  }

  return { handleOutput, flush, cancel };
}
