import type { ComponentType } from 'react';

import { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps, TSheetRoute } from '@/lib/types/routes';

import { AnytimeSheet } from './(modals)/AnytimeSheet';
import { CalendarSheet } from './(modals)/CalendarSheet';
import { DayNoteSheet } from './(modals)/DayNoteSheet';
import { DaysOffSheet } from './(modals)/DaysOffSheet';
import { DocumentSheet } from './(modals)/DocumentSheet';
import { EventSheet } from './(modals)/EventSheet';
import { ItemActionsSheet } from './(modals)/ItemActionsSheet';
import { ItemChooserSheet } from './(modals)/ItemChooserSheet';
import { ItemEditorSheet } from './(modals)/ItemEditorSheet';
import { LeftoversSheet } from './(modals)/LeftoversSheet';
import { PaywallSheet } from './(modals)/PaywallSheet';
import { RoutineEditorSheet } from './(modals)/RoutineEditorSheet';
import { RoutinesSheet } from './(modals)/RoutinesSheet';
import { SettingsSheet } from './(modals)/SettingsSheet';

type TSheetLoaders = { [TRoute in TSheetRoute]: () => ComponentType<IScreenProps<TRoute>> };

/** With inline requires, a sheet's module is evaluated when its loader is first called. */
export const SHEET_LOADERS: TSheetLoaders = {
  [ERoute.ANYTIME]: () => AnytimeSheet,
  [ERoute.CALENDAR]: () => CalendarSheet,
  [ERoute.DAY_NOTE]: () => DayNoteSheet,
  [ERoute.DOCUMENT]: () => DocumentSheet,
  [ERoute.DAYS_OFF]: () => DaysOffSheet,
  [ERoute.EVENT]: () => EventSheet,
  [ERoute.LEFTOVERS]: () => LeftoversSheet,
  [ERoute.ITEM_CHOOSER]: () => ItemChooserSheet,
  [ERoute.ITEM_EDITOR]: () => ItemEditorSheet,
  [ERoute.PAYWALL]: () => PaywallSheet,
  [ERoute.ROUTINE_EDITOR]: () => RoutineEditorSheet,
  [ERoute.ROUTINES]: () => RoutinesSheet,
  [ERoute.SETTINGS]: () => SettingsSheet,
  [ERoute.ITEM_ACTIONS]: () => ItemActionsSheet
};
