import { use } from 'react';

import type { ILocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/providers/LocalizerProvider';

export function useLocalizer(): ILocalizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer was called outside LocalizerProvider');
  return localizer;
}
