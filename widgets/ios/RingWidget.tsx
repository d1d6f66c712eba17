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

import type { IRingProps, TDialMeasures } from './widgetProps';

/** The home screen dial and the lock screen ring. An arc is a circle's border with one dash. */
export function RingWidget(props: IRingProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const isHomeScreen = environment.widgetFamily === 'systemSmall';
  const isRectangular = environment.widgetFamily === 'accessoryRectangular';
  const size = isHomeScreen ? 132 : 56;

  // The widget gallery renders the layout without props.
  if (!props.dial) {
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
  const colors = (isHomeScreen && scheme === 'light' ? props.light : props.dark).split(' ');
  const palette = { page: colors[0], text: colors[1], secondary: colors[2] };
  const [dialSize, ringRadii, ringWidths, markMin, gapMin, opacities]: TDialMeasures = JSON.parse(
    props.dial
  );
  const strokes: ReactElement[] = [];

  function addStroke(
    startMin: number,
    durationMin: number,
    ringIndex: number,
    color: string,
    alpha: number
  ): void {
    const lineWidth = (ringWidths[ringIndex] * size) / dialSize;
    const diameter = (2 * ringRadii[ringIndex] * size) / dialSize + lineWidth;
    const circumference = Math.PI * (diameter - lineWidth);
    const dash = [((durationMin || markMin) / 1440) * circumference, circumference];
    const fromMin = durationMin > 0 ? startMin : startMin - markMin / 2;
    strokes.push(
      <Circle
        key={strokes.length}
        modifiers={[
          foregroundStyle('clear'),
          strokeBorder({ shape: 'circle', color, style: { lineWidth, dash } }),
          frame({ width: diameter, height: diameter }),
          rotationEffect((fromMin / 1440) * 360 - 90),
          opacity(alpha)
        ]}
      />
    );
  }

  function addArc(digits: string): void {
    const startMin = parseInt(digits.slice(0, 3), 36);
    const durationMin = parseInt(digits.slice(3, 6), 36);
    const flags = parseInt(digits[7], 36);
    const isPast = flags % 2 === 1 || startMin + durationMin <= props.handMin;
    const openState = startMin <= props.handMin ? 'current' : 'upcoming';
    const drawnMin = durationMin > 0 ? Math.max(durationMin - gapMin, gapMin) : 0;
    const alpha = opacities[isPast ? 'past' : openState];
    addStroke(startMin, drawnMin, Math.floor(flags / 2), colors[parseInt(digits[6], 36)], alpha);
  }

  addStroke(0, 1440, 0, palette.text, opacities.track);
  (props.arcs.match(/.{8}/g) ?? []).forEach(addArc);
  if (props.handMin >= 0) addStroke(props.handMin, 0, 0, palette.text, 1);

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
