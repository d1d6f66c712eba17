import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { AppText } from '@/components/text/AppText';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { APP_NAME } from '@/lib/constants/brand';
import type { TDayKey } from '@/lib/types/calendar';
import { splitIntoChunks } from '@/utils/collections';
import { capitalizeFirstLetter } from '@/utils/descriptions';
import { layOutShareImage, SHARE_IMAGE } from '@/utils/share/shareLayout';

import { ShareDial } from './ShareDial';
import { ShareRow } from './ShareRow';

interface ISharePictureProps {
  dayKey: TDayKey;
  pointsPerPixel: number;
}

/** The date, the dial and every title with its time. The day note is private and is left out. */
export function SharePicture({ dayKey, pointsPerPixel }: ISharePictureProps): ReactElement {
  const { formatDay } = useLocalizer();
  const items = useDay(dayKey);
  const layout = layOutShareImage(items.length);
  const toPoints = (pixels: number): number => pixels * pointsPerPixel;

  return (
    <View
      className="overflow-hidden bg-page"
      style={{
        width: toPoints(SHARE_IMAGE.width),
        height: toPoints(SHARE_IMAGE.height),
        padding: toPoints(SHARE_IMAGE.padding)
      }}
    >
      <View
        className="flex-row items-start justify-between"
        style={{ height: toPoints(SHARE_IMAGE.headerHeight) }}
      >
        <View>
          <AppText
            variant="display"
            allowFontScaling={false}
            style={{ fontSize: toPoints(76), lineHeight: toPoints(92) }}
          >
            {capitalizeFirstLetter(formatDay(dayKey, 'weekday'))}
          </AppText>
          <AppText
            variant="subtitle"
            color="secondary"
            allowFontScaling={false}
            style={{ fontSize: toPoints(36) }}
          >
            {formatDay(dayKey, 'dayMonthYear')}
          </AppText>
        </View>
        <View className="flex-row items-center" style={{ gap: toPoints(14), height: toPoints(92) }}>
          <BrandMark size={toPoints(44)} />
          <AppText
            variant="label"
            color="secondary"
            allowFontScaling={false}
            style={{ fontSize: toPoints(32) }}
          >
            {APP_NAME}
          </AppText>
        </View>
      </View>
      <View className="flex-1 items-center justify-center">
        <ShareDial items={items} size={toPoints(layout.dialSize)} />
      </View>
      <View className="flex-row justify-between">
        {splitIntoChunks(items, layout.rowsPerColumn).map((column) => (
          <View key={column[0].id}>
            {column.map((item) => (
              <ShareRow
                key={item.id}
                item={item}
                width={toPoints(layout.columnWidth)}
                height={toPoints(layout.rowHeight)}
                fontSize={toPoints(layout.fontSize)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
