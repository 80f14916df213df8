import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/overlay-host';
import { Input, TextField } from '@/components/ui/text-field';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';

// The real component decides when to overwrite the native field's text.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const { Commands } = jest.requireActual(
  Platform.OS === 'ios'
    ? 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent'
    : 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent',
);

/** Types `text` in the Name field, and returns each text that React Native then wrote to it. */
async function listOverwrites(element: ReactElement, text: string): Promise<unknown[]> {
  const setText = jest.spyOn(Commands, 'setTextAndSelection').mockReset().mockImplementation();
  await renderAsync(
    <SafeAreaProvider>
      <OverlayHost>{element}</OverlayHost>
    </SafeAreaProvider>,
  );
  const field = screen.getByLabelText('Name');
  await fireEventAsync(field, 'change', { nativeEvent: { text, eventCount: 1 } });
  return setText.mock.calls.map(([_view, _eventCount, writtenText]) => writtenText);
}

describe('Input', () => {
  it('keeps the typed text in a sheet whose state is outside the portal', async () => {
    const sheet = (
      <TextPromptSheet title="Rename" label="Name" confirmTitle="Save" onAnswer={jest.fn()} />
    );
    expect(await listOverwrites(sheet, 'a')).toEqual([]);
  });

  it('restores the value after a rejected edit', async () => {
    expect(await listOverwrites(<Input aria-label="Name" value="old" />, 'new')).toEqual(['old']);
  });
});

describe('TextField', () => {
  it('announces its error to screen readers', async () => {
    await renderAsync(<TextField label="Port" error="Enter a port." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a port.');
  });
});
