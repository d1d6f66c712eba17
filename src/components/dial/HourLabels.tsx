import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { listHourLabels } from '@/utils/dial/hourMarks';
import { getBoxAround } from '@/utils/dial/viewCoordinates';

const LABEL_BOX_SIZE = 26;

/** `scale` is the number of points per dial unit. */
export const HourLabels = memo(function HourLabels({ scale }: { scale: number }): ReactElement {
  const localizer = useLocalizer();
  return (
    <>
      {listHourLabels(localizer).map((label) => (
        <View
          key={label.hour}
          className="absolute items-center justify-center"
          style={getBoxAround(label, LABEL_BOX_SIZE, LABEL_BOX_SIZE, scale)}
        >
          <AppText
            variant={label.isMain ? 'label' : 'chip'}
            color="secondary"
            allowFontScaling={false}
            style={{ fontSize: 12 * scale, lineHeight: 14 * scale }}
          >
            {label.text}
          </AppText>
          {label.period && (
            <AppText
              variant="label"
              color="secondary"
              allowFontScaling={false}
              style={{ fontSize: 8 * scale, lineHeight: 9 * scale }}
            >
              {label.period}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
});
