import type { View } from 'react-native';

import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

const TAB_STOP_SELECTOR = 'input, textarea, [tabindex="0"]:not([disabled])';

let previouslyFocused: EventTarget | null = null;

/** Records where focus came from, since a sheet's field can take it before the sheet is captured. */
export function trackFocus(): void {
  addEventListener('focusin', (event) => {
    previouslyFocused = event.relatedTarget;
  });
}

function wrapTabKey(sheet: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const tabStops = [...sheet.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)];
  if (event.shiftKey) tabStops.reverse();
  if (event.target !== sheet && event.target !== tabStops.at(-1)) return;
  event.preventDefault();
  tabStops[0].focus();
}

/** Moves focus into a sheet and keeps Tab inside it. The returned function moves focus back. */
export function captureFocus(view: View): TUnsubscribe {
  const sheet = view as unknown as HTMLElement;
  const isFocusInside = sheet.contains(document.activeElement);
  const opener = (isFocusInside ? previouslyFocused : document.activeElement) as HTMLElement | null;

  sheet.tabIndex = -1;
  sheet.addEventListener('keydown', (event) => wrapTabKey(sheet, event));
  if (!isFocusInside) sheet.focus({ preventScroll: true });

  return () => {
    const hasFocus =
      sheet.contains(document.activeElement) || document.activeElement === document.body;
    if (hasFocus) opener?.focus({ preventScroll: true });
  };
}
