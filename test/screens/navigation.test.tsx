import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { pressTab } from '../support/screen-actions';

describe.each(['phone', 'tablet'])('navigation on a %s', (device) => {
  it.each(['Hosts', 'Keys', 'Settings'])('shows %s when its tab is pressed', async (name) => {
    await renderApp({ device });
    await pressTab(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});
