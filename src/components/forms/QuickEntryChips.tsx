import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { IPlanFormValues } from '@/lib/types/forms';
import { listRecentTitles } from '@/services/forms/recentTitles';
import { getFormTimes } from '@/utils/forms/planFormValues';
import { type ITitleSuggestion, matchTitles } from '@/utils/items/titleSuggestions';

interface IQuickEntryChipsProps {
  values: IPlanFormValues;
  onKeepAsText: () => void;
  onPickSuggestion: (suggestion: ITitleSuggestion) => void;
}

/** The row below a new item's title: an example, then recent titles, then what was read. */
export function QuickEntryChips({
  values,
  onKeepAsText,
  onPickSuggestion
}: IQuickEntryChipsProps): ReactElement {
  const runtime = useRuntime();
  const { getText, formatDay, formatDuration, formatTimes } = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);

  const hasText = values.title !== '';
  const recentTitles = useMemo(
    () => (hasText ? listRecentTitles(runtime, todayKey) : []),
    [hasText, runtime, todayKey]
  );

  if (values.parsedTitle !== null) {
    const dayLabel = values.dayKey !== todayKey && formatDay(values.dayKey, 'short');
    const summary = [values.parsedTitle, dayLabel, formatTimes(getFormTimes(values))]
      .filter(Boolean)
      .join(' · ');
    return (
      <ChipRow>
        <Chip
          label={summary}
          aria-label={getText('item.keepAsText', { summary })}
          color="accent"
          icon="close"
          onPress={onKeepAsText}
        />
      </ChipRow>
    );
  }

  return (
    <ChipRow>
      {!hasText && (
        <AppText variant="caption" color="secondary" className="px-4 py-1.5">
          {getText('item.titleExample')}
        </AppText>
      )}
      {matchTitles(recentTitles, values.title).map((suggestion) => (
        <Chip
          key={suggestion.title}
          label={
            suggestion.durationMin > 0
              ? `${suggestion.title} · ${formatDuration(suggestion.durationMin)}`
              : suggestion.title
          }
          color={suggestion.color}
          onPress={() => onPickSuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
