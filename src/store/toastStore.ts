import { createStore } from 'zustand/vanilla';

export const toastStore = createStore(() => ({ id: 0, text: '', isVisible: false }));

/** Shows a short message at the bottom of the screen, in place of the current one. */
export function showToast(text: string): void {
  toastStore.setState(({ id }) => ({ id: id + 1, text, isVisible: true }));
}

export function hideToast(): void {
  toastStore.setState({ isVisible: false });
}
