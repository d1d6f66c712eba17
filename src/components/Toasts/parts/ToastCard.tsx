import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { FadeInView } from '@/components/views/FadeInView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IToastMessage } from '@/hooks/useToastMessages';

export function ToastCard({ message }: { message: IToastMessage }): ReactElement {
  const { text, action, onPress } = message;
  useAnnouncement(text);

  const label = (
    <AppText variant="subtitle" className="shrink px-2 py-3">
      {text}
    </AppText>
  );

  return (
    <FadeInView style={{ maxWidth: '100%' }}>
      <View
        role={onPress ? 'alert' : 'status'}
        className={`flex-row items-center rounded-3xl border bg-field px-3 ${onPress ? 'border-red' : 'border-hairline'}`}
      >
        {onPress ? (
          <Touchable className="min-h-11 shrink justify-center" onPress={onPress}>
            {label}
          </Touchable>
        ) : (
          label
        )}
        {action && <PillButton tone="link" {...action} />}
      </View>
    </FadeInView>
  );
}
