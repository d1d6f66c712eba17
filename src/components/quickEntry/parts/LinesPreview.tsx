import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IDraft } from '@/lib/types/drafts';
import { describeSchedule } from '@/utils/forms/describeDraft';
import { getLineError } from '@/utils/forms/editorSchemas';
import { areValuesEqual } from '@/utils/json';

import { SummaryChip } from './SummaryChip';

interface ILinesPreviewProps {
  drafts: IDraft[];
  onKeepAsText: () => void;
}

const LineRow = memo(function LineRow({ draft }: { draft: IDraft }): ReactElement {
  const localizer = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const errorKey = getLineError(draft);
  return (
    <View
      role="listitem"
      className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5"
    >
      <AppText variant="row" numberOfLines={2} className="shrink">
        {draft.title}
      </AppText>
      <AppText variant="subtitle" color={errorKey ? 'red' : draft.color} className="shrink">
        {errorKey ? localizer.getText(errorKey) : describeSchedule(draft, todayKey, localizer)}
      </AppText>
    </View>
  );
}, areValuesEqual);

/** Lists what Save will create from several lines. */
export function LinesPreview({ drafts, onKeepAsText }: ILinesPreviewProps): ReactElement {
  const summary = useLocalizer().getText('item.lineCount', { count: drafts.length });
  return (
    <>
      <ChipRow>
        <SummaryChip summary={summary} onKeepAsText={onKeepAsText} />
      </ChipRow>
      <View role="list" aria-label={summary} className="px-4 pb-4">
        {drafts.map((draft, lineIndex) => (
          <LineRow key={lineIndex} draft={draft} />
        ))}
      </View>
    </>
  );
}
