import { clockAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import type {
  IEditorContext,
  IEditorInput,
  IEditorSource,
  ITitleSuggestion
} from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TEntryLinesResult } from '@/lib/types/quickEntry';
import { createDayReader } from '@/services/days';
import { readRecentTitles } from '@/services/forms/recentTitles';
import { createTypingParser } from '@/utils/quickEntry/createTypingParser';

/** The recent titles are read on first use, so that opening an editor does not wait for them. */
export function createEditorContext(runtime: IRuntime, source: IEditorSource): IEditorContext {
  let recentTitles: Map<string, ITitleSuggestion> | undefined;
  return {
    ...source,
    clock: runtime.store.get(clockAtom),
    readDay: createDayReader(runtime),
    getRecentTitles: () => (recentTitles ??= readRecentTitles(runtime, source.defaults.dayKey))
  };
}

/** An editor passes the same `parseText` on every keystroke. */
export function parseEditorText(
  { store }: IRuntime,
  { defaults, isRoutine }: IEditorSource,
  { text, manual }: Pick<IEditorInput, 'text' | 'manual'>,
  parseText = createTypingParser()
): TEntryLinesResult {
  const options = { ...store.get(localizerAtom), shownDayKey: manual.dayKey, isRoutine };
  return parseText(text, options, { clock: store.get(clockAtom), defaultDayKey: defaults.dayKey });
}
