import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TTextKey } from '@/i18n/translator';

export function ErrorText({ errorKey }: { errorKey: TTextKey }): ReactElement {
  const text = useLocalizer().getText(errorKey);
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="caption" color="red" className="shrink px-4 pt-2">
      {text}
    </AppText>
  );
}
