import { Circle, HStack, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  rotationEffect,
  strokeBorder,
  widgetURL
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IRingProps } from './widgetProps';

/** The home screen dial and the lock screen ring. An arc is a circle's border with one dash. */
export function RingWidget(props: IRingProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const isHomeScreen = environment.widgetFamily === 'systemSmall';
  const isRectangular = environment.widgetFamily === 'accessoryRectangular';
  const size = isHomeScreen ? 132 : 56;

  // The widget gallery renders the layout without props.
  if (!props.strokes) {
    const placeholderBorder = strokeBorder({
      shape: 'circle',
      color: 'gray',
      style: { lineWidth: size / 10 }
    });
    return (
      <Circle
        modifiers={[
          foregroundStyle('clear'),
          placeholderBorder,
          frame({ width: size, height: size }),
          containerBackground('clear', 'widget')
        ]}
      />
    );
  }

  // The lock screen renders by brightness, so it always takes the dark palette.
  const scheme = props.theme === 'system' ? environment.colorScheme : props.theme;
  const palette = props.palettes[isHomeScreen && scheme === 'light' ? 'light' : 'dark'];

  const strokes = props.strokes.map((stroke, strokeIndex) => {
    const diameter = stroke.diameter * size;
    const lineWidth = stroke.lineWidth * size;
    const circumference = Math.PI * (diameter - lineWidth);
    return (
      <Circle
        key={strokeIndex}
        modifiers={[
          foregroundStyle('clear'),
          strokeBorder({
            shape: 'circle',
            color: palette[stroke.color],
            style: { lineWidth, dash: [stroke.sweep * circumference, circumference] }
          }),
          frame({ width: diameter, height: diameter }),
          rotationEffect(stroke.start * 360 - 90),
          opacity(stroke.opacity)
        ]}
      />
    );
  });

  const fontSize = isHomeScreen || isRectangular ? 14 : 10;
  const alignment = isRectangular ? 'leading' : 'center';
  const caption = (
    <VStack
      alignment={alignment}
      spacing={1}
      modifiers={isRectangular ? [] : [frame({ width: size * (isHomeScreen ? 0.56 : 0.7) })]}
    >
      <Text
        modifiers={[
          font({ size: fontSize, weight: 'heavy', design: 'rounded' }),
          foregroundStyle(palette.text),
          lineLimit(fontSize > 10 ? 2 : 1),
          minimumScaleFactor(0.7),
          multilineTextAlignment(alignment)
        ]}
      >
        {props.title}
      </Text>
      <Text
        modifiers={[
          font({ size: fontSize * 0.86, weight: 'semibold', design: 'rounded' }),
          foregroundStyle(palette.secondary),
          lineLimit(2),
          minimumScaleFactor(0.6),
          multilineTextAlignment(alignment)
        ]}
      >
        {props.detail}
      </Text>
    </VStack>
  );

  const Layout = isRectangular ? HStack : ZStack;
  return (
    <Layout
      modifiers={[
        containerBackground(isHomeScreen ? palette.page : 'clear', 'widget'),
        widgetURL(props.url)
      ]}
    >
      <ZStack>{strokes}</ZStack>
      {caption}
    </Layout>
  );
}
