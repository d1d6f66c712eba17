import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { noticeAtom } from '@/atoms/notice';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { useRuntime } from '@/hooks/useRuntime';
import { ERoute } from '@/lib/enums/ERoute';
import type { Item } from '@/lib/types/Item';
import type { TRouteParams } from '@/lib/types/routes';
import { checkEditAccess } from '@/services/edits/commitEdit';
import type { ITimeSlot } from '@/utils/replanning/freeTime';

const UNGATED_ROUTES = [ERoute.PAYWALL, ERoute.DOCUMENT, ERoute.ITEM_CHOOSER];

interface IScreens {
  /** When the app is read-only, the paywall opens on top and closes to the screen. */
  openScreen<TRoute extends ERoute>(route: TRoute, params?: TRouteParams[TRoute]): void;
  openItem(item: Item): void;
  openNewItem(slot?: ITimeSlot): void;
  closeScreen(): void;
}

export function useScreens(): IScreens {
  const navigation = useNavigation();
  const runtime = useRuntime();

  return useMemo(() => {
    const openScreen: IScreens['openScreen'] = (route, params) => {
      runtime.store.set(noticeAtom, null);
      navigation.dispatch(CommonActions.navigate(route, params));
      if (!UNGATED_ROUTES.includes(route)) checkEditAccess(runtime);
    };

    return {
      openScreen,
      openItem: (item) => openScreen(ERoute.ITEM_EDITOR, { dayKey: item.dayKey, item }),
      openNewItem(slot) {
        if (checkEditAccess(runtime))
          openScreen(ERoute.ITEM_EDITOR, { dayKey: runtime.store.get(selectedDayKeyAtom), slot });
      },
      closeScreen() {
        if (navigation.isFocused()) navigation.goBack();
      }
    };
  }, [navigation, runtime]);
}
