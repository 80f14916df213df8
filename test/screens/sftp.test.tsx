import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { FakeServerConfig } from '../../dev/ssh-server.fake';
import { storeTrustedHost } from '../support/fake-hosts';
import { renderApp } from '../support/render-app';
import { pressButton, pressTab } from '../support/screen-actions';

const ADDRESS = '10.0.4.11';
const HOME_DIRECTORY = '/home/deploy';

/** Connects to a server whose home directory holds the sample files. */
async function renderSftp(serverConfig: Partial<FakeServerConfig> = {}) {
  const services = await renderApp({
    device: 'tablet',
    prepare: async (context) => {
      context.services.ssh.configureServer(ADDRESS, serverConfig);
      await storeTrustedHost(context, { id: 'web-01', address: ADDRESS, username: 'deploy' });
    },
  });
  await pressTab('Hosts');
  await pressButton('More');
  await pressButton('Connect SFTP');
  await screen.findByRole('button', { name: /^notes\.txt, / });
  return { ...services, serverTree: services.ssh.getFileTree(ADDRESS) };
}

async function startSlowDownload(): Promise<void> {
  await renderSftp({ transferBytesPerSecond: 1 });
  await pressButton(/^notes\.txt, /);
  await pressButton(/^Download/);
  await screen.findByText('1 running');
}

describe('SFTP', () => {
  it('keeps the rename sheet open for a name that is in use', async () => {
    await renderSftp();
    await pressButton(/^notes\.txt, /);
    await pressButton('Rename');

    await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'scripts');
    await pressButton('Rename');

    expect(await screen.findByText(/already has an item with that name/)).toBeOnTheScreen();
  });

  it('saves the permissions that are ticked', async () => {
    const { serverTree } = await renderSftp();
    await pressButton(/^notes\.txt, /);
    await pressButton('Permissions');

    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Others Read' }));
    await pressButton('Save');

    await screen.findByText('Permissions changed');
    expect(serverTree.getAttributes(`${HOME_DIRECTORY}/notes.txt`).mode).toBe(0o640);
  });

  it('removes the rows of a deleted selection', async () => {
    await renderSftp();
    await pressButton('Select');
    await fireEventAsync.press(screen.getByRole('checkbox', { name: /^scripts, / }));
    await fireEventAsync.press(screen.getByRole('checkbox', { name: /^notes\.txt, / }));

    await pressButton('More for selection');
    await pressButton('Delete');
    await screen.findByText('Delete 2 items?');
    await pressButton('Delete');

    await screen.findByText('Deleted 2 items');
    await waitFor(() => expect(screen.queryByText(/^(scripts|notes\.txt)$/)).not.toBeOnTheScreen());
    expect(screen.getByText('backups')).toBeOnTheScreen();
  });

  it('opens the directory behind a symlink', async () => {
    await renderSftp();

    await pressButton(/^app, Link/);

    expect(await screen.findByText('deploy.sh')).toBeOnTheScreen();
  });

  it('shares a file that was added from Files', async () => {
    const { fileSystem, sharing } = await renderSftp();
    fileSystem.nextPickedFiles = [{ name: 'site.crt', bytes: new Uint8Array(3) }];

    await pressButton('Add from Files');
    await pressButton(/^site\.crt, 3 B/);
    await pressButton('Share');

    const expectedPath = `${fileSystem.documentsDirectory}/site.crt`;
    await waitFor(() => expect(sharing.sharedPaths).toEqual([expectedPath]));
  });

  it('lists what the Files app added while the app was in the background', async () => {
    const { appLifecycle, fileSystem } = await renderSftp();
    await act(async () => appLifecycle.setPhase('background'));

    fileSystem.tree.writeFile(`${fileSystem.documentsDirectory}/invoice.pdf`, 'pdf');
    await act(async () => appLifecycle.setPhase('active'));

    const pane = within(screen.getByLabelText('Device files'));
    expect(await pane.findByText('invoice.pdf')).toBeOnTheScreen();
  });

  it('asks about a conflict while Home is shown', async () => {
    const { fileSystem } = await renderSftp();
    fileSystem.tree.writeFile(`${fileSystem.documentsDirectory}/notes.txt`, 'existing');
    const homeTab = screen.getByRole('tab', { name: 'Home' });
    await pressButton(/^notes\.txt, 860 B/);

    // Both presses precede the conflict, whose sheet covers the tabs.
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: /^Download/ }));
      fireEvent.press(homeTab);
    });

    expect(await screen.findByText('notes.txt already exists')).toBeOnTheScreen();
  });

  it('asks before closing a tab with a running transfer', async () => {
    await startSlowDownload();

    await pressButton('Close tab');
    await pressButton('Keep transferring');

    expect(await screen.findByText('1 running')).toBeOnTheScreen();
  });

  it('counts running transfers on Home', async () => {
    await startSlowDownload();

    await pressTab('Home');

    expect(await screen.findByText('Files · 1 transfer')).toBeOnTheScreen();
  });
});
