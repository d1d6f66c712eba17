import { useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { shareSelectedDayAtom } from '@/atoms/share';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';

export const HeaderButtons = memo(function HeaderButtons(): ReactElement {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const shareSelectedDay = useSetAtom(shareSelectedDayAtom);

  return (
    <View className="flex-row rounded-full bg-card">
      <RoundButton
        tone="quiet"
        icon="calendar"
        label={getText('calendar.title')}
        onPress={() => openScreen(ERoute.CALENDAR)}
      />
      <RoundButton
        tone="quiet"
        icon="repeat"
        label={getText('routines.title')}
        onPress={() => openScreen(ERoute.ROUTINES)}
      />
      <RoundButton
        tone="quiet"
        icon="share"
        label={getText('share.title')}
        onPress={shareSelectedDay}
      />
      <RoundButton
        tone="quiet"
        icon="settings"
        label={getText('settings.title')}
        onPress={() => openScreen(ERoute.SETTINGS)}
      />
    </View>
  );
});
