import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function SectionHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="overline"
      color="secondary"
      className="px-4 pt-2"
    >
      {text}
    </AppText>
  );
}
