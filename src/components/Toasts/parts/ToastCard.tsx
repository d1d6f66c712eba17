import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { MotionView } from '@/components/views/MotionView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';

// A toast takes its height from the screen's content, so its text scales less than other text.
const MAX_TOAST_FONT_SCALE = 1.3;

interface IToastCardProps {
  text: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** Marks the toast as a failure, whose text is the button that retries. */
  onRetry?: () => void;
  onDismiss?: () => void;
}

export function ToastCard({
  text,
  detail,
  action,
  onRetry,
  onDismiss
}: IToastCardProps): ReactElement {
  const { getText } = useLocalizer();
  const { palette } = useTheme();

  useAnnouncement(detail ? `${text}\n${detail}` : text);

  const messageClassName = 'min-h-11 shrink justify-center px-2 py-1.5';
  const message = (
    <>
      <AppText variant="subtitle" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
        {text}
      </AppText>
      {detail !== undefined && (
        <AppText variant="chip" color="secondary" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {detail}
        </AppText>
      )}
    </>
  );

  return (
    <MotionView animation="fadeIn" style={{ maxWidth: '100%' }}>
      <View
        role={onRetry ? 'alert' : 'status'}
        className={`flex-row items-center rounded-3xl border bg-field ${onDismiss ? 'pl-2' : 'px-2'}`}
        style={{ borderColor: onRetry ? palette.red : palette.hairline }}
      >
        {onRetry ? (
          <Touchable
            aria-label={text}
            accessibilityHint={detail}
            className={messageClassName}
            onPress={onRetry}
          >
            {message}
          </Touchable>
        ) : (
          <View className={messageClassName}>{message}</View>
        )}
        {action && (
          <Touchable className="min-h-11 min-w-11 justify-center px-2" onPress={action.onPress}>
            <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        {onDismiss && (
          <RoundButton
            icon="close"
            tone="quiet"
            label={getText('common.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
    </MotionView>
  );
}
