import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';
import { joinSummary } from '@/utils/forms/describeDraft';

export function SuggestionChips({ form }: { form: IEditorForm }): ReactElement {
  const { getText, formatDuration } = useLocalizer();
  const { isEmpty, suggestions } = useWatch({
    control: form.control,
    name: 'text',
    compute: (text: string) => ({ isEmpty: text === '', suggestions: form.listSuggestions(text) })
  });

  return (
    <ChipRow className="items-center">
      {isEmpty && (
        <AppText variant="caption" color="secondary" className="px-4 py-3">
          {getText(form.isRoutine ? 'item.routineExample' : 'item.titleExample')}
        </AppText>
      )}
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.title}
          label={joinSummary([
            suggestion.title,
            suggestion.durationMin > 0 && formatDuration(suggestion.durationMin)
          ])}
          color={suggestion.color}
          isSingleLine
          onPress={() => form.applySuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
