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

  const message = (
    <AppText
      variant="subtitle"
      maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
      className="min-w-0 shrink px-2 py-1.5"
    >
      {text}
    </AppText>
  );

  return (
    <MotionView animation="fadeIn" style={{ maxWidth: '100%' }}>
      <View
        role={onRetry ? 'alert' : 'status'}
        className="rounded-3xl border bg-field px-2"
        style={{ borderColor: onRetry ? palette.red : palette.separator }}
      >
        <View className="min-h-11 flex-row items-center justify-between">
          {onRetry ? (
            <Touchable className="min-h-11 shrink flex-row items-center" onPress={onRetry}>
              {message}
            </Touchable>
          ) : (
            message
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
        {detail !== undefined && (
          <AppText
            variant="chip"
            color="secondary"
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
            className="px-2 pb-2.5"
          >
            {detail}
          </AppText>
        )}
      </View>
    </MotionView>
  );
}
