import './browser.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { MaterialSymbols_400Regular } from '@expo-google-fonts/material-symbols/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { FontDisplay, loadAsync } from 'expo-font';

import { localizerAtom } from '@/atoms/locale';
import { FONTS } from '@/lib/constants/fonts';
import type { IRuntime } from '@/lib/types/IRuntime';

/** A device build embeds these fonts. A browser loads them, and draws text in the meantime. */
export function loadFonts(): void {
  void loadAsync({
    [FONTS.roundedHeavy.fontFamily]: { uri: Nunito_800ExtraBold, display: FontDisplay.SWAP },
    [FONTS.roundedMedium.fontFamily]: { uri: Nunito_600SemiBold, display: FontDisplay.SWAP },
    [FONTS.plain.fontFamily]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
    [FONTS.symbols.fontFamily]: { uri: MaterialSymbols_400Regular, display: FontDisplay.BLOCK }
  });
}

export function syncDocumentLanguage({ store }: IRuntime): void {
  function updateLanguage(): void {
    document.documentElement.lang = store.get(localizerAtom).language;
  }
  store.sub(localizerAtom, updateLanguage);
  updateLanguage();
}

/** Chromium drops the tap that follows a fling, even where nothing scrolls. This prevents the fling. */
export function preventDialFlings(): void {
  function handleTouchMove(event: TouchEvent): void {
    const isInGestureArea = (event.target as Element).closest('main [style*="touch-action: none"]');
    if (isInGestureArea && event.cancelable) event.preventDefault();
  }
  addEventListener('touchmove', handleTouchMove, { passive: false });
}
