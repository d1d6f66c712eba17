import type { ReactElement } from 'react';

import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';

interface ISummaryChipProps {
  summary: string;
  onKeepAsText: () => void;
}

/** Says what was read from the title. A tap turns it back into plain text. */
export function SummaryChip({ summary, onKeepAsText }: ISummaryChipProps): ReactElement {
  const { getText } = useLocalizer();
  return (
    <Chip
      label={summary}
      aria-label={getText('item.keepAsText', { summary })}
      color="accent"
      icon="close"
      onPress={onKeepAsText}
    />
  );
}
