import { useState, type ReactElement } from 'react';
import { useServices } from '@/state/app-context';
import { PasscodeEntry } from './passcode-entry';

/** Asks for a passcode twice. */
export function NewPasscodeEntry({
  onChosen,
}: {
  onChosen: (passcode: string) => void;
}): ReactElement {
  const { haptics } = useServices();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handleComplete(passcode: string): Promise<void> {
    if (firstEntry === null) {
      setFirstEntry(passcode);
      setHasMismatch(false);
    } else if (passcode === firstEntry) {
      onChosen(passcode);
    } else {
      haptics.playEffect('error');
      setFirstEntry(null);
      setHasMismatch(true);
    }
  }

  return (
    <PasscodeEntry
      title={firstEntry === null ? 'Choose a passcode' : 'Confirm the passcode'}
      message={firstEntry === null ? 'Six digits, only for Fairlead' : 'Enter it once more'}
      error={hasMismatch ? 'The two didn’t match. Start again.' : null}
      onComplete={handleComplete}
    />
  );
}
