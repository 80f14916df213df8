import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

describe.each(['phone', 'tablet'])('navigation on a %s', (device) => {
  it.each(['Hosts', 'Keys', 'Settings'])('shows %s when its tab is pressed', async (name) => {
    await renderApp({ device });
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});
