import type { RouteProp } from '@react-navigation/native';

import type { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IPlanFormValues } from '@/lib/types/forms';
import type { Item, TTask } from '@/lib/types/Item';
import type { Routine } from '@/lib/types/Routine';

export type TRouteParams = {
  [ERoute.DIAL]: undefined;
  [ERoute.ITEM_EDITOR]: {
    dayKey: TDayKey;
    item?: Item;
    slot?: Pick<IPlanFormValues, 'startMin' | 'endMin'>;
  };
  [ERoute.ITEM_CHOOSER]: { dayKey: TDayKey; itemIds: string[] };
  [ERoute.TASK_ACTIONS]: { task: TTask };
  [ERoute.DAY_NOTE]: { dayKey: TDayKey };
  [ERoute.CALENDAR]: undefined;
  [ERoute.ROUTINES]: undefined;
  [ERoute.ROUTINE_EDITOR]: { routine?: Routine; draft?: Partial<IPlanFormValues> };
  [ERoute.SETTINGS]: undefined;
  [ERoute.DOCUMENT]: { document: 'privacy' | 'terms' | 'licenses' };
  [ERoute.PAYWALL]: undefined;
};

export type TSheetRoute = Exclude<ERoute, ERoute.DIAL>;

export interface IScreenProps<TRoute extends ERoute> {
  route: RouteProp<TRouteParams, TRoute>;
}
