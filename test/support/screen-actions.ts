import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function pressText(text: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}
