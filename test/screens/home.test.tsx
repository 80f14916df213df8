import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { renderApp } from '../support/render-app';
import { createTestHost, storeTestRecords } from '../support/test-records';

const hosts = [
  createTestHost({ id: 'web', label: 'web' }),
  createTestHost({ id: 'office', label: 'office', protocol: 'rdp' }),
];

describe('Home', () => {
  it('opens the Host Editor from the empty state', async () => {
    await renderApp();
    fireEvent.press(screen.getByRole('button', { name: 'Add your first host' }));
    expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  });

  it('lists only the hosts of the pressed card’s protocol', async () => {
    await renderApp({ prepare: (context) => storeTestRecords(context, { hosts }) });
    fireEvent.press(screen.getByRole('button', { name: 'Remote Desktop' }));
    expect(await screen.findByText('office')).toBeOnTheScreen();
    expect(screen.queryByText('web')).not.toBeOnTheScreen();
  });

  it('omits the illustrations in Reduce mode', async () => {
    await renderApp({ prepare: (context) => updateSettings(context, { homeReduced: true }) });
    expect(screen.getByRole('button', { name: 'SSH' })).toBeOnTheScreen();
    expect(screen.queryByText('uptime', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
