import type { IFocusTargets } from '@/lib/types/IPlatformServices';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

const TAB_STOP_SELECTOR = 'input, textarea, [tabindex="0"]:not([disabled])';

function wrapTabKey(sheet: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const tabStops = [...sheet.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR)].filter((element) =>
    element.checkVisibility()
  );
  if (event.shiftKey) tabStops.reverse();
  if (event.target !== sheet && event.target !== tabStops.at(-1)) return;
  event.preventDefault();
  tabStops[0].focus();
}

// A browser blurs the focused field on any tap outside it. A device does not.
function keepFocusOnShieldTap(event: MouseEvent): void {
  if ((event.target as Element).matches('[data-testid=touch-shield]')) event.preventDefault();
}

/** Moves keyboard focus into a sheet and keeps Tab inside it. */
export function captureFocus({ sheetRef, openerRef }: IFocusTargets): TUnsubscribe {
  const sheet = sheetRef.current as unknown as HTMLElement;
  sheet.tabIndex = -1;
  sheet.addEventListener('keydown', (event) => wrapTabKey(sheet, event));
  addEventListener('mousedown', keepFocusOnShieldTap);
  if (!sheet.contains(document.activeElement)) sheet.focus({ preventScroll: true });

  return () => {
    // Another sheet may have opened, and taken focus, while this one was closing.
    if (document.activeElement === document.body) openerRef?.current?.focus();
  };
}
