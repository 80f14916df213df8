import { screen } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createTestHost, storeTestRecords } from '../support/test-records';

const hosts = [
  createTestHost({ id: 'web', label: 'web' }),
  createTestHost({ id: 'office', label: 'office', protocol: 'rdp' }),
];

describe('Home', () => {
  it('opens the Host Editor from the empty state', async () => {
    await renderApp();
    await pressButton('Add your first host');
    expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  });

  it('lists only the hosts of the pressed card’s protocol', async () => {
    await renderApp({ prepare: (context) => storeTestRecords(context, { hosts }) });
    await pressButton('Remote Desktop');
    expect(await screen.findByText('office')).toBeOnTheScreen();
    expect(screen.queryByText('web')).not.toBeOnTheScreen();
  });

  it('omits the illustrations in Reduce mode', async () => {
    await renderApp({ prepare: (context) => updateSettings(context, { homeReduced: true }) });
    expect(screen.getByRole('button', { name: 'SSH' })).toBeOnTheScreen();
    expect(screen.queryByText('uptime', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
