import { expect } from '@playwright/test';
import { setStickyModifier } from '@/sessions/terminal/sticky-modifiers';
import { sendKey } from '@/sessions/terminal/terminal-input';
import { MODIFIER_BITS } from './support/device-input';
import { SESSION_ID, test } from './support/terminal-page';

const DEL = '\x7f';

test.describe('a composing keyboard', () => {
  test('sends each letter before the word ends', async ({ harness, device }) => {
    await device.compose('l', 'ls');
    expect(await harness.readSentText()).toBe('ls');
  });

  test('does not repeat a word when it is committed', async ({ harness, device }) => {
    await device.compose('l', 'ls');
    await device.commit('ls ');
    await device.compose('a');
    expect(await harness.readSentText()).toBe('ls a');
  });

  test('erases what a chosen suggestion replaces', async ({ harness, device }) => {
    await device.compose('g', 'gt', 'gti');
    await device.commit('git');
    expect(await harness.readSentText()).toBe(`gti${DEL}${DEL}it`);
  });

  test('starts a new word after Enter', async ({ harness, device, page }) => {
    await device.compose('l', 'ls');
    await page.keyboard.press('Enter');
    await device.compose('w');
    expect(await harness.readSentText()).toBe('ls\rw');
  });

  test('starts a new word after a key from the key bar', async ({ harness, device }) => {
    await device.compose('g', 'gi');
    await harness.readSentText();
    sendKey(harness.context, SESSION_ID, 'Tab');
    await harness.readSentText();
    await device.compose('s');
    expect(await harness.readSentText()).toBe('gi\ts');
  });

  test('combines with the sticky Ctrl key once', async ({ harness, device }) => {
    setStickyModifier(harness.context, 'ctrl', 'once');
    await device.compose('c', 'cd');
    expect(await harness.readSentText()).toBe('\x03d');
  });

  test('sends Cyrillic letters at once', async ({ harness, device }) => {
    await device.compose('д', 'да');
    expect(await harness.readSentText()).toBe('да');
  });
});

test.describe('an input method', () => {
  test('sends 日本語 once, with no romaji', async ({ harness, device }) => {
    const steps = ['n', 'に', 'にh', 'にほ', 'にほn', 'にほんg', 'にほんご', '日本語'];
    for (const [index, text] of steps.entries()) {
      await device.composeWithKey('nihongo '.charAt(index), text);
    }
    await device.commit('日本語');
    expect(await harness.readSentText()).toBe('日本語');
  });

  test('on an on-screen keyboard sends only the converted text', async ({ harness, device }) => {
    await device.compose('ｎ', 'に', 'にｈ', 'にほ', 'にほんご');
    await device.commit('日本語');
    expect(await harness.readSentText()).toBe('日本語');
  });

  test('shows unconverted text at the cursor', async ({ harness, device, page }) => {
    await device.compose('に', 'にほ');
    await expect(page.getByText('にほ', { exact: true })).toBeVisible();
    expect(await harness.readSentText()).toBe('');
  });

  test('sends nothing for a cancelled composition', async ({ harness, device }) => {
    await device.compose('に', '');
    await device.commit('a');
    expect(await harness.readSentText()).toBe('a');
  });

  test('sends each Hangul syllable when it is complete', async ({ harness, device }) => {
    await device.compose('ㅎ', '하', '한');
    await device.commit('한');
    await device.compose('ㄱ', '그', '글');
    await device.commit('글');
    expect(await harness.readSentText()).toBe('한글');
  });

  test('sends the result of a dead key without the accent', async ({ harness, device }) => {
    await device.composeWithKey('Dead', '´');
    await device.commit('é');
    expect(await harness.readSentText()).toBe('é');
  });
});

test('dictated text arrives once, with straight quotes', async ({ harness, device }) => {
  await device.commit('echo');
  await device.commit(' “it’s”');
  expect(await harness.readSentText()).toBe(`echo "it's"`);
});

test('a held Backspace sends one DEL for each repeat', async ({ harness, page }) => {
  const repeatCount = 70;
  await page.keyboard.type('ab');
  for (let index = 0; index < repeatCount; index += 1) {
    await page.keyboard.down('Backspace');
  }
  expect(await harness.readSentText()).toBe(`ab${DEL.repeat(repeatCount)}`);
});

test.describe('a hardware keyboard', () => {
  test('sends 0x03 for the Ctrl+C that iPadOS reports as Enter', async ({ harness, device }) => {
    await device.pressKey({ key: 'c', keyCode: 13, modifiers: MODIFIER_BITS.ctrl });
    expect(await harness.readSentText()).toBe('\x03');
  });

  test('sends @ for Option+L on a German layout', async ({ harness, device }) => {
    const modifiers = MODIFIER_BITS.alt;
    await device.pressKey({ key: '@', code: 'KeyL', keyCode: 76, modifiers, text: '@' });
    expect(await harness.readSentText()).toBe('@');
  });

  test('sends Meta for Option when optionAsMeta is set', async ({ harness, device }) => {
    await harness.configure({ optionAsMeta: true });
    const modifiers = MODIFIER_BITS.alt;
    await device.pressKey({ key: '∫', code: 'KeyB', keyCode: 66, modifiers, text: '∫' });
    expect(await harness.readSentText()).toBe('\x1bb');
  });

  test('follows application cursor mode', async ({ harness, page }) => {
    await page.keyboard.press('ArrowUp');
    await harness.print('\x1b[?1h');
    await page.keyboard.press('ArrowUp');
    expect(await harness.readSentText()).toBe('\x1b[A\x1bOA');
  });

  test('reports a shortcut and keeps it from the shell', async ({ harness, page }) => {
    await page.keyboard.press('Meta+d');
    expect(await harness.waitForMessage('shortcut')).toMatchObject({
      shortcut: 'splitVertically',
    });
    expect(await harness.readSentText()).toBe('');
  });

  test('types normally after a mouse selection', async ({ harness, page }) => {
    await harness.print('hello world');
    const { x, y } = await harness.getCellCenter(2, 0);
    await page.mouse.dblclick(x, y);
    await page.keyboard.type('ls');
    expect(await harness.readSentText()).toBe('ls');
  });
});

test('a tap keeps the focus when the app repeats that the page is inactive', async ({
  harness,
  device,
  page,
}) => {
  await harness.post({ type: 'setState', isActive: false, isOpen: true });
  await device.tap({ x: 100, y: 100 });
  await harness.waitForMessage('focused');
  await harness.post({ type: 'setState', isActive: false, isOpen: true });
  await page.keyboard.type('ls');
  expect(await harness.readSentText()).toBe('ls');
});
