import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation
} from 'react-native-android-widget';

import { TODAY_URL } from '@/lib/constants/brand';
import { PALETTES, type TPalette } from '@/lib/constants/palettes';
import type { Settings } from '@/lib/types/Settings';
import type { IWidgetFrame } from '@/utils/widgets/frames';

import { buildDialSvg } from './dialSvg';

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
const MIN_SIZE = 120;

// Text is sized by the ring that holds it, so it ignores the system's text size.
function renderDial(frame: IWidgetFrame, palette: TPalette, size: number): ReactElement {
  const { title, detail } = frame.focus;
  const textStyle = { width: Math.round(size / 2), textAlign: 'center' } as const;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={`${title} ${detail}`}
      style={{ ...FILL_PARENT, backgroundColor: palette.page as HexColor, borderRadius: 24 }}
    >
      <SvgWidget svg={buildDialSvg(frame, palette)} style={FILL_PARENT} />
      <FlexWidget style={{ ...FILL_PARENT, alignItems: 'center', justifyContent: 'center' }}>
        <TextWidget
          text={title}
          maxLines={2}
          allowFontScaling={false}
          truncate="END"
          style={{
            ...textStyle,
            fontSize: size / 11,
            fontWeight: '800',
            color: palette.text as HexColor
          }}
        />
        <TextWidget
          text={detail}
          maxLines={2}
          allowFontScaling={false}
          style={{ ...textStyle, fontSize: size / 14, color: palette.secondary as HexColor }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

/** `size` is the widget's shorter side in density-independent pixels. */
export function renderDialWidget(
  frame: IWidgetFrame,
  theme: Settings['theme'],
  size: number
): WidgetRepresentation {
  const renderScheme = (palette: TPalette): ReactElement =>
    renderDial(frame, palette, Math.max(size, MIN_SIZE));
  if (theme !== 'system') return renderScheme(PALETTES[theme]);
  return { light: renderScheme(PALETTES.light), dark: renderScheme(PALETTES.dark) };
}
