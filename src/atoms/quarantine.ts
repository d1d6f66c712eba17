import { atom } from 'jotai';

import { createQueryAtom } from '@/atoms/database';
import { localizerAtom } from '@/atoms/locale';
import type { ILocalizer } from '@/i18n/localizer';
import type { TTextKey } from '@/i18n/translator';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import { storedQuarantineNotice } from '@/storage/storedValues';
import { isDayKey } from '@/utils/dayKeys';

const MAX_NAME_COUNT = 4;

const TEXT_KEYS: Record<string, TTextKey> = {
  [EDatabaseKey.ROUTINES]: 'backup.routines',
  [EDatabaseKey.DAYS_OFF]: 'backup.daysOff',
  [EDatabaseKey.SETTINGS]: 'backup.settings',
  [EDatabaseKey.NOTE_DRAFTS]: 'backup.notes'
};

function describeKey(key: string, { getText, formatDay }: ILocalizer): string[] {
  if (key in TEXT_KEYS) return [getText(TEXT_KEYS[key])];
  const dayKey = key.replace(EDatabaseKey.DAY_PREFIX, '');
  return isDayKey(dayKey) ? [formatDay(dayKey, 'dayMonthYear')] : [];
}

const quarantinedKeysAtom = createQueryAtom(storedQuarantineNotice.read);

/** Says which stored data was unreadable, until the user dismisses it. */
export const quarantineNoticeAtom = atom((get) => {
  const keys = get(quarantinedKeysAtom);
  if (!keys) return null;

  const localizer = get(localizerAtom);
  const names = keys.flatMap((key) => describeKey(key, localizer));
  if (names.length === 0) return localizer.getText('notice.quarantined');
  const listedNames =
    names.length > MAX_NAME_COUNT ? [...names.slice(0, MAX_NAME_COUNT), '…'] : names;
  return localizer.getText('notice.quarantinedIn', {
    names: listedNames.join(localizer.getText('time.listSeparator'))
  });
});
