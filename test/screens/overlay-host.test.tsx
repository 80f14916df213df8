import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/overlay-host';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { Input } from '@/components/ui/text-field';

function createSheet({ areOverlaysHidden }) {
  return (
    <SafeAreaProvider>
      <OverlayHost areOverlaysHidden={areOverlaysHidden}>
        <SheetFrame label="Sign in" variant="prompt" onClose={jest.fn()}>
          <Input autoFocus aria-label="Password" />
        </SheetFrame>
      </OverlayHost>
    </SafeAreaProvider>
  );
}

describe('a sheet that opens while overlays are hidden', () => {
  it('mounts no field that could take the focus', () => {
    render(createSheet({ areOverlaysHidden: true }));
    expect(
      screen.queryByLabelText('Password', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('appears when overlays are shown', async () => {
    render(createSheet({ areOverlaysHidden: true }));
    screen.rerender(createSheet({ areOverlaysHidden: false }));
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});
