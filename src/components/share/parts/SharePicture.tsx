import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { AppText } from '@/components/text/AppText';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { APP_NAME } from '@/lib/constants/brand';
import type { TDayKey } from '@/lib/types/calendar';
import { layOutShareImage, maskEvents, SHARE_IMAGE } from '@/utils/share/shareLayout';

import { ShareDial } from './ShareDial';
import { ShareRow } from './ShareRow';

interface ISharePictureProps {
  dayKey: TDayKey;
  pointsPerPixel: number;
}

/** The dial with the date, and the titles with their times. The day note is private and is left out. */
export function SharePicture({ dayKey, pointsPerPixel }: ISharePictureProps): ReactElement {
  const localizer = useLocalizer();
  const items = maskEvents(useDay(dayKey), localizer);
  const layout = layOutShareImage(items, localizer);
  const toPoints = (pixels: number): number => pixels * pointsPerPixel;
  const footerTextProps = {
    variant: 'label',
    color: 'secondary',
    allowFontScaling: false,
    style: { fontSize: toPoints(26) }
  } as const;

  return (
    <View
      testID="share-picture"
      className="overflow-hidden bg-page"
      style={{
        width: toPoints(SHARE_IMAGE.width),
        height: toPoints(SHARE_IMAGE.height),
        padding: toPoints(SHARE_IMAGE.padding)
      }}
    >
      <View className="flex-1 items-center justify-center">
        <ShareDial dayKey={dayKey} items={items} size={toPoints(layout.dialSize)} />
      </View>
      <View className="flex-row justify-between">
        {layout.columns.map((column) => (
          <View key={column[0].id} style={{ width: toPoints(layout.columnWidth) }}>
            {column.map((item) => (
              <ShareRow key={item.id} item={item} fontSize={toPoints(layout.fontSize)} />
            ))}
          </View>
        ))}
      </View>
      <View
        className="flex-row items-end justify-center"
        style={{ gap: toPoints(12), height: toPoints(SHARE_IMAGE.footerHeight) }}
      >
        <BrandMark size={toPoints(34)} />
        <AppText {...footerTextProps}>{APP_NAME}</AppText>
        {layout.omittedCount > 0 && (
          <AppText {...footerTextProps} className="flex-1 text-right">
            {localizer.getText('share.more', { count: layout.omittedCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}
