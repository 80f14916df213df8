import './page.css';
import { loadFonts } from './appearance';
import { postToApp, subscribeToApp } from './bridge';
import { TerminalPage } from './terminal-page';

void loadFonts().then(() => {
  const page = new TerminalPage();
  subscribeToApp((message) => page.handleMessage(message));
  postToApp({ type: 'ready' });
});
