import { useAtomValue } from 'jotai';

import { localizerAtom } from '@/atoms/locale';
import type { ILocalizer } from '@/i18n/localizer';

export function useLocalizer(): ILocalizer {
  return useAtomValue(localizerAtom);
}
