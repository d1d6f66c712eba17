import type { RouteProp } from '@react-navigation/native';

import type { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IItemEditorParams, IRoutineEditorParams } from '@/lib/types/forms';

export type TRouteParams = {
  [ERoute.DIAL]: undefined;
  [ERoute.ITEM_EDITOR]: IItemEditorParams;
  [ERoute.ITEM_CHOOSER]: { dayKey: TDayKey; itemIds: string[] };
  [ERoute.ITEM_ACTIONS]: { itemId: string };
  [ERoute.DAY_NOTE]: { dayKey: TDayKey };
  [ERoute.CALENDAR]: undefined;
  [ERoute.ROUTINES]: undefined;
  [ERoute.ROUTINE_EDITOR]: IRoutineEditorParams;
  [ERoute.SETTINGS]: undefined;
  [ERoute.DOCUMENT]: { document: 'privacy' | 'terms' | 'licenses' };
  [ERoute.PAYWALL]: undefined;
  [ERoute.DAYS_OFF]: { daysOffId?: string; monthKey?: TDayKey };
  [ERoute.ANYTIME]: undefined;
  [ERoute.LEFTOVERS]: undefined;
  [ERoute.EVENT]: { dayKey: TDayKey; eventId: string };
};

export type TSheetRoute = Exclude<ERoute, ERoute.DIAL>;

export interface IScreenProps<TRoute extends ERoute> {
  route: RouteProp<TRouteParams, TRoute>;
}
