import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Root } from '../../app/Root';

/** Requires fake timers, as do the other functions here. */
export const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

export async function renderApp(runtime, width = 390, height = 844) {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  render(<Root runtime={runtime} />);
  await finishAnimations();
}

export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await finishAnimations();
}

export async function typeNewTitle(text) {
  await pressButton('Add');
  fireEvent.changeText(screen.getByLabelText('Title'), text);
  await finishAnimations();
}
