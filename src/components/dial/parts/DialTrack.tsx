import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { TRACK } from '@/lib/constants/dial';
import { buildHourTicksPath } from '@/utils/dial/hourMarks';

export const DialTrack = memo(function DialTrack(): ReactElement {
  const { palette } = useTheme();
  return (
    <>
      <Circle r={TRACK.radius} fill="none" stroke={palette.track} strokeWidth={TRACK.width} />
      <Path
        d={buildHourTicksPath()}
        stroke={palette.separator}
        strokeWidth={1}
        strokeLinecap="round"
      />
    </>
  );
});
