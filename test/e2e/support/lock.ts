import type { Page } from '@playwright/test';

export const PASSCODE = '135790';

export async function tapPasscode(page: Page, passcode: string) {
  for (const digit of passcode) {
    await page.getByRole('dialog').getByRole('button', { name: digit, exact: true }).click();
  }
}

export function leaveApp(page: Page, durationMs: number) {
  return page.evaluate((elapsedMs) => {
    const { appLifecycle, clock } = window.fairlead.services;
    appLifecycle.setPhase('background');
    clock.advanceTime(elapsedMs);
    appLifecycle.setPhase('active');
  }, durationMs);
}
