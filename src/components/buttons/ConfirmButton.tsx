import type { ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TTextKey } from '@/i18n/translator';

interface IConfirmButtonProps {
  labelKey?: TTextKey;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The check mark at the top right of a sheet. */
export function ConfirmButton({
  labelKey = 'common.save',
  ...buttonProps
}: IConfirmButtonProps): ReactElement {
  const { getText } = useLocalizer();
  return <RoundButton icon="check" tone="primary" label={getText(labelKey)} {...buttonProps} />;
}
