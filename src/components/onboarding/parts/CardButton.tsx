import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';

interface ICardButtonProps {
  label: string;
  onPress: () => void;
}

/** A narrow pill that stands out from a card, which in the light theme is as white as a field. */
export function CardButton({ label, onPress }: ICardButtonProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <Touchable
      className={`min-h-11 max-w-full justify-center rounded-3xl px-3 ${scheme === 'dark' ? 'bg-field' : 'bg-page'}`}
      onPress={onPress}
    >
      <AppText variant="label" color="accent" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
