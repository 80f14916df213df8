import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { findCommand } from '../servers/system-packages';

interface Sanitizer {
  name: string;
  compilerFlag: string;
  runtimeLibrary: string;
  environment: Record<string, string>;
}

const SANITIZERS: Sanitizer[] = [
  {
    name: 'address',
    compilerFlag: 'address,undefined',
    runtimeLibrary: 'libasan.so',
    environment: {
      // Up to GCC 13, the interceptor misreads a thread-local block that starts 16 bytes into a
      // page, and the leak check then crashes at exit.
      ASAN_OPTIONS: 'intercept_tls_get_addr=0',
      LSAN_OPTIONS: `print_suppressions=0:suppressions=${path.join(__dirname, 'lsan.supp')}`,
      UBSAN_OPTIONS: 'print_stacktrace=1',
    },
  },
  {
    name: 'thread',
    compilerFlag: 'thread',
    runtimeLibrary: 'libtsan.so',
    // Node and V8 are not instrumented, so their own synchronisation would look like races.
    environment: { TSAN_OPTIONS: 'halt_on_error=1:ignore_noninstrumented_modules=1' },
  },
];

/** Returns the sanitizer that FAIRLEAD_SANITIZER selects, or null when it is unset. */
export function getSanitizer(): Sanitizer | null {
  const value = process.env.FAIRLEAD_SANITIZER;
  if (!value) {
    return null;
  }
  const sanitizer = SANITIZERS.find(({ name, compilerFlag }) =>
    [name, compilerFlag].includes(value),
  );
  if (sanitizer === undefined) {
    throw new Error(`FAIRLEAD_SANITIZER must be "address" or "thread", received "${value}"`);
  }
  return sanitizer;
}

/** Returns the variables that Node must start with to load an addon built with `sanitizer`. */
export function getSanitizerEnvironment(sanitizer: Sanitizer): Record<string, string> {
  // The runtime intercepts __cxa_throw, so libstdc++ must already be loaded when it initialises.
  const libraryPaths = [sanitizer.runtimeLibrary, 'libstdc++.so'].map((library) =>
    execFileSync(findCommand('g++', 'g++'), [`-print-file-name=${library}`])
      .toString()
      .trim(),
  );
  return { ...sanitizer.environment, LD_PRELOAD: libraryPaths.join(':') };
}
