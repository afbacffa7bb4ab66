import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ROW_LAYOUT, SCREEN_LAYOUT } from './layout';
import { advanceTime } from './time';

// A render can start a request whose result starts another render.
const RENDER_PASS_COUNT = 3;
// Together, the passes outlast a debounced search and a list's layout timers.
const RENDER_PASS_MS = 150;

type Name = string | RegExp;

/** A phone throws on a string outside a Text component; the test renderer does not. */
function findStringsOutsideText(node: typeof screen.root | string): string[] {
  if (typeof node === 'string') return [node];
  return String(node.type) === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

/** Runs `action`, then lets the requests, timers and renders that follow from it finish. */
export async function runAndRender(action?: () => unknown): Promise<void> {
  await act(async () => action?.());
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => advanceTime(RENDER_PASS_MS));
  }
  expect(findStringsOutsideText(screen.root)).toEqual([]);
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

/** The error that is shown with the input labeled `label`, rather than elsewhere in its form. */
export function getFieldError(label: string) {
  const input = screen.getByLabelText(label);
  let field = input;
  while (field.parent && !within(field).queryByText(label)) field = field.parent;
  return within(field).getByRole('alert');
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function scrollToRow(label: string, rowIndex: number): Promise<void> {
  const offset = rowIndex * ROW_LAYOUT.height;
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    layoutMeasurement: SCREEN_LAYOUT,
    contentSize: { ...SCREEN_LAYOUT, height: offset + 2 * SCREEN_LAYOUT.height },
  };
  return runAndRender(() => fireEvent.scroll(screen.getByLabelText(label), { nativeEvent }));
}

/** Reports the screen's size to each view that waits to be measured. */
export function emitLayoutEvents(): Promise<void> {
  const views = screen.root.findAll((node) => node.props.onLayout && typeof node.type === 'string');
  return runAndRender(() =>
    views.forEach((view) => fireEvent(view, 'layout', { nativeEvent: { layout: SCREEN_LAYOUT } })),
  );
}
