import type { ComponentType } from 'react';

import { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps, TSheetRoute } from '@/lib/types/routes';

import { CalendarSheet } from './(modals)/CalendarSheet';
import { DayNoteSheet } from './(modals)/DayNoteSheet';
import { DocumentSheet } from './(modals)/DocumentSheet';
import { ItemChooserSheet } from './(modals)/ItemChooserSheet';
import { ItemEditorSheet } from './(modals)/ItemEditorSheet';
import { PaywallSheet } from './(modals)/PaywallSheet';
import { RoutineEditorSheet } from './(modals)/RoutineEditorSheet';
import { RoutinesSheet } from './(modals)/RoutinesSheet';
import { SettingsSheet } from './(modals)/SettingsSheet';
import { TaskActionsSheet } from './(modals)/TaskActionsSheet';

export const SHEETS: { [TRoute in TSheetRoute]: ComponentType<IScreenProps<TRoute>> } = {
  [ERoute.CALENDAR]: CalendarSheet,
  [ERoute.DAY_NOTE]: DayNoteSheet,
  [ERoute.DOCUMENT]: DocumentSheet,
  [ERoute.ITEM_CHOOSER]: ItemChooserSheet,
  [ERoute.ITEM_EDITOR]: ItemEditorSheet,
  [ERoute.PAYWALL]: PaywallSheet,
  [ERoute.ROUTINE_EDITOR]: RoutineEditorSheet,
  [ERoute.ROUTINES]: RoutinesSheet,
  [ERoute.SETTINGS]: SettingsSheet,
  [ERoute.TASK_ACTIONS]: TaskActionsSheet
};
