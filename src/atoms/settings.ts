import { atom } from 'jotai';

import { createRecordsAtom } from '@/atoms/database';
import { environmentAtom } from '@/atoms/environment';
import { DEFAULT_SETTINGS } from '@/lib/constants/defaultSettings';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { Settings } from '@/lib/types/Settings';
import { isLiveRecord } from '@/utils/records/recordTypes';

const settingRecordsAtom = createRecordsAtom(EDatabaseKey.SETTINGS);

/** A setting has a record only once the user has changed it, so defaults never sync. */
export const settingsAtom = atom((get): Settings => {
  const records = get(settingRecordsAtom).filter((record) => isLiveRecord(record, 'setting'));
  return {
    ...DEFAULT_SETTINGS,
    firstLaunchAt: get(environmentAtom).platform.clock.getNowMs(),
    ...Object.fromEntries(records.map(({ id, fields }) => [id, fields.value]))
  };
});
