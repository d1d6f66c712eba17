import { BlurView } from 'expo-blur';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type IPillButtonProps, PillButton } from '@/components/buttons/PillButton';
import { Scrim } from '@/components/modals/Scrim';
import { AppText } from '@/components/text/AppText';
import { MotionView } from '@/components/views/MotionView';
import { TouchShieldArea } from '@/components/views/TouchShieldArea';
import { useExclusiveKeyCommands } from '@/hooks/useKeyCommands';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTouchShield } from '@/hooks/useTouchShield';
import { ThemeProvider } from '@/providers/ThemeProvider';

const MARGIN = 24;

interface IDialogProps {
  title: string;
  detail?: string;
  actions?: Pick<IPillButtonProps, 'label' | 'tone' | 'onPress'>[];
  cancelLabel?: string;
  children?: ReactNode;
  /** Called on cancel, and before any action. */
  onClose: () => void;
}

export function Dialog({
  title,
  detail,
  actions = [],
  cancelLabel,
  children,
  onClose
}: IDialogProps): ReactElement {
  const { getText } = useLocalizer();
  const { scheme } = useTheme();
  const { events } = useRuntime();
  const insets = useSafeAreaInsets();

  useTouchShield();
  useExclusiveKeyCommands({ escape: onClose });
  useEffect(() => events.dialRequested.subscribe(onClose), [events, onClose]);

  function handleAction(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeProvider>
        <BlurView intensity={16} tint={scheme} style={StyleSheet.absoluteFill} />
        <TouchShieldArea
          className="flex-1 items-center justify-center px-1.5"
          style={{ paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN }}
        >
          <MotionView animation="fadeIn" style={StyleSheet.absoluteFill}>
            <Scrim onPress={onClose} />
          </MotionView>
          <ScrollView
            className="w-full max-w-[348px] grow-0 rounded-3xl bg-sheet"
            contentContainerClassName="gap-2 p-4"
            keyboardShouldPersistTaps="handled"
          >
            <View className="gap-1 p-2">
              <AppText role="heading" variant="heading" className="text-center">
                {title}
              </AppText>
              {detail && (
                <AppText variant="subtitle" color="secondary" className="text-center">
                  {detail}
                </AppText>
              )}
            </View>
            {children}
            {actions.map(({ label, tone, onPress }) => (
              <PillButton
                key={label}
                label={label}
                tone={tone}
                onPress={() => handleAction(onPress)}
              />
            ))}
            <PillButton
              label={cancelLabel ?? getText('common.cancel')}
              tone="link"
              onPress={onClose}
            />
          </ScrollView>
        </TouchShieldArea>
      </ThemeProvider>
    </Modal>
  );
}
