import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './time';

// A render can start a request whose result starts another render.
const RENDER_PASS_COUNT = 3;
// Together, the passes outlast a debounced search and a list's layout timers.
const RENDER_PASS_MS = 150;

type Name = string | RegExp;

/** Runs `action`, then lets the requests, timers and renders that follow from it finish. */
export async function runAndRender(action?: () => unknown): Promise<void> {
  await act(async () => action?.());
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => advanceTime(RENDER_PASS_MS));
  }
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function pressElement(role: string, name: Name): Promise<void> {
  const element = screen.getByRole(role, { name });
  return runAndRender(() => fireEvent.press(element));
}

export function pressButton(name: Name): Promise<void> {
  return pressElement('button', name);
}

export function longPressText(text: Name): Promise<void> {
  const element = screen.getByText(text);
  return runAndRender(() => fireEvent(element, 'longPress'));
}

export function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  return runAndRender(() => {
    for (const [label, text] of Object.entries(textsByLabel)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
  });
}
