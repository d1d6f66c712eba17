import { CommonActions, useNavigation } from '@react-navigation/native';
import { atom } from 'jotai';
import { useMemo } from 'react';

import { noticeAtom } from '@/atoms/notice';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { markTouchHandledAtom } from '@/atoms/touchShield';
import { useRuntime } from '@/hooks/useRuntime';
import { ERoute } from '@/lib/enums/ERoute';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { TRouteParams } from '@/lib/types/routes';
import { hasEditAccess, requestPaywall } from '@/services/purchases/editAccess';
import type { ITimeSlot } from '@/utils/replanning/freeTime';

/** The routes that open without the paywall. Any other route joins them once it has shown it. */
const ungatedRoutesAtom = atom([ERoute.PAYWALL, ERoute.DOCUMENT, ERoute.ITEM_CHOOSER]);

interface IScreens {
  /** When the app is read-only, the paywall opens on top, once for each route in a launch. */
  openScreen<TRoute extends ERoute>(route: TRoute, params?: TRouteParams[TRoute]): void;
  /** Opens an item's editor, a preview's routine, or the details of a calendar event. */
  openItem(item: Item | IOccurrence): void;
  openNewItem(slot?: ITimeSlot): void;
  closeScreen(): void;
}

function requestPaywallOnce(runtime: IRuntime, route: ERoute): void {
  const ungatedRoutes = runtime.store.get(ungatedRoutesAtom);
  if (ungatedRoutes.includes(route)) return;
  runtime.store.set(ungatedRoutesAtom, [...ungatedRoutes, route]);
  requestPaywall(runtime);
}

export function useScreens(): IScreens {
  const navigation = useNavigation();
  const runtime = useRuntime();

  return useMemo(() => {
    const openScreen: IScreens['openScreen'] = (route, params) => {
      // A gesture opens a screen without passing through Touchable.
      runtime.store.set(markTouchHandledAtom);
      runtime.store.set(noticeAtom, null);
      navigation.dispatch(CommonActions.navigate(route, params));
      if (!hasEditAccess(runtime)) requestPaywallOnce(runtime, route);
    };

    return {
      openScreen,
      openItem(item) {
        const { id, routineId, when } = item;
        if (!('source' in item) || item.isEditable)
          openScreen(ERoute.ITEM_EDITOR, { dayKey: when.dayKey, itemId: id });
        else if (routineId) openScreen(ERoute.ROUTINE_EDITOR, { routineId });
        else openScreen(ERoute.EVENT, { dayKey: item.dayKey, eventId: id });
      },
      openNewItem(slot) {
        if (!hasEditAccess(runtime)) return requestPaywall(runtime);
        openScreen(ERoute.ITEM_EDITOR, { dayKey: runtime.store.get(selectedDayKeyAtom), slot });
      },
      closeScreen() {
        if (navigation.isFocused()) navigation.goBack();
      }
    };
  }, [navigation, runtime]);
}
