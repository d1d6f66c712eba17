import { useAtomValue } from 'jotai';
import { createContext, type ReactElement, type ReactNode } from 'react';

import { localizerAtom } from '@/atoms/locale';
import type { ILocalizer } from '@/i18n/localizer';

export const LocalizerContext = createContext<ILocalizer | null>(null);

/** Nearly every component reads the localizer, and a context spares each its own subscription. */
export function LocalizerProvider({ children }: { children: ReactNode }): ReactElement {
  return <LocalizerContext value={useAtomValue(localizerAtom)}>{children}</LocalizerContext>;
}
