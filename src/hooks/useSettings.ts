import { useAtomValue } from 'jotai';

import { settingsAtom } from '@/atoms/settings';
import { useRuntime } from '@/hooks/useRuntime';
import type { Settings } from '@/lib/types/Settings';
import { type TSettingsUpdate, updateSettings } from '@/services/edits/settingEdits';

export function useSettings(): [Settings, (update: TSettingsUpdate) => void] {
  const runtime = useRuntime();
  return [useAtomValue(settingsAtom), (update) => updateSettings(runtime, update)];
}
