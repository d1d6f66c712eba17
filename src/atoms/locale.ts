import { atom } from 'jotai';
import { atomWithRefresh, selectAtom } from 'jotai/utils';

import { environmentAtom } from '@/atoms/environment';
import { settingsAtom } from '@/atoms/settings';
import { resolveLocalePreferences } from '@/i18n/localePreferences';
import { createLocalizer } from '@/i18n/localizer';

/** Setting the atom reads the device's locale again. */
export const deviceLocaleAtom = atomWithRefresh((get) =>
  get(environmentAtom).platform.getDeviceLocale()
);

// Compared by value, so an unrelated setting does not rebuild the localizer and re-render all text.
const localePreferencesAtom = selectAtom(
  atom((get) => resolveLocalePreferences(get(settingsAtom), get(deviceLocaleAtom))),
  (preferences) => preferences,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next)
);

export const localizerAtom = atom((get) => createLocalizer(get(localePreferencesAtom)));
