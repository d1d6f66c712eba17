import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IActivityProps } from './widgetProps';

/** The current task's title and countdown. At the task's end it goes stale and shows as finished. */
export function TaskActivity(
  props: IActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';
  const interval = { lower: new Date(props.startMs), upper: new Date(props.endMs) };
  const titleColor = environment.isStale ? props.colors.secondary : props.colors.task;

  function renderTitle(size: number): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight: 'heavy', design: 'rounded' }),
          foregroundStyle(titleColor),
          lineLimit(1)
        ]}
      >
        {props.title}
      </Text>
    );
  }

  function renderCountdown(size: number): ReactElement {
    // Timer text takes all the width that it is offered.
    const modifiers = [
      font({ size, weight: 'heavy', design: 'rounded' }),
      foregroundStyle(props.colors.text),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ maxWidth: size * 4.2, alignment: 'trailing' })
    ];
    if (environment.isStale) return <Text modifiers={modifiers}>{props.finishedLabel}</Text>;
    return <Text timerInterval={interval} countsDown modifiers={modifiers} />;
  }

  const summary = (
    <HStack modifiers={[padding({ all: 16 }), activityBackgroundTint(props.colors.background)]}>
      <VStack alignment="leading" spacing={2}>
        {renderTitle(18)}
        <Text
          modifiers={[
            font({ size: 14, design: 'rounded' }),
            foregroundStyle(props.colors.secondary)
          ]}
        >
          {props.timesLabel}
        </Text>
      </VStack>
      <Spacer />
      {renderCountdown(30)}
    </HStack>
  );

  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: <HStack modifiers={[frame({ maxWidth: 72 })]}>{renderTitle(13)}</HStack>,
    compactTrailing: renderCountdown(13),
    minimal: <Image systemName={environment.isStale ? 'checkmark' : 'timer'} color={titleColor} />
  };
}
