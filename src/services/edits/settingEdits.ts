import { settingsAtom } from '@/atoms/settings';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Settings } from '@/lib/types/Settings';
import { commitEdit } from '@/services/edits/commitEdit';
import { pickChangedFields } from '@/utils/json';

export type TSettingsUpdate = Partial<Omit<Settings, 'firstLaunchAt'>>;

export function updateSettings(runtime: IRuntime, fields: TSettingsUpdate): EEditResult {
  const changedFields = pickChangedFields(runtime.store.get(settingsAtom), fields);
  return commitEdit(
    runtime,
    Object.entries(changedFields).map(([id, value]) => ({ type: 'setting', id, fields: { value } }))
  );
}
