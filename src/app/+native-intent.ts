/** Fairlead has no deep links: a link opens the app where it is, or on Home at launch. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
