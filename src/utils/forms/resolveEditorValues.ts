import type { TItemColor } from '@/lib/constants/palettes';
import type { IDraft, IEditorContext, IEditorInput, IEditorValues } from '@/lib/types/drafts';
import type { IQuickEntry } from '@/lib/types/quickEntry';
import { isEntryScheduled, resolveDraft } from '@/utils/forms/resolveDraft';
import { getDefaultSlot, resolveLines } from '@/utils/forms/resolveLines';
import { normalizeTitle } from '@/utils/validation';

/** An untimed item has no place for a time, so such a line stays whole in its title. */
function isEntryApplied(entry: IQuickEntry, { manual }: IEditorInput): boolean {
  const hasOnlyTitle = Object.keys(entry).length === 1;
  return !hasOnlyTitle && !(manual.kind === 'anytime' && isEntryScheduled(entry));
}

/** A suggestion supplies its kind and length for as long as the title is the suggested one. */
function resolveSingleDraft(
  context: IEditorContext,
  entry: IQuickEntry,
  { suggestion, manual }: IEditorInput
): IDraft {
  const suggestedMin = suggestion?.title === entry.title ? suggestion.durationMin : undefined;
  const hasEnd = (entry.endMin ?? entry.durationMin) !== undefined;
  const defaults: IDraft = {
    ...context.defaults,
    ...(suggestedMin === 0 && !hasEnd && { kind: 'reminder' }),
    times: getDefaultSlot(context, entry)
  };
  const completedEntry = suggestedMin ? { durationMin: suggestedMin, ...entry } : entry;
  return resolveDraft({ ...context, defaults }, completedEntry, manual);
}

/**
 * Derives everything that an editor shows and saves from what the user has entered. A single item
 * takes `fixedColor`, if given, in place of its automatic one.
 */
export function resolveEditorValues(
  context: IEditorContext,
  input: IEditorInput,
  fixedColor?: TItemColor
): IEditorValues {
  const { text, parsedText, manual } = input;
  const lineInput = fixedColor ? { ...input, manual: { ...manual, color: fixedColor } } : input;
  const entries = parsedText?.status === 'parsed' ? parsedText.entries : [];
  if (entries.length === 1 && isEntryApplied(entries[0], input)) {
    const [entry] = entries;
    return {
      ...resolveSingleDraft(context, entry, lineInput),
      text,
      reading: { type: 'line', entry }
    };
  }

  const values = {
    ...resolveSingleDraft(context, { title: normalizeTitle(text) }, lineInput),
    text
  };
  if (parsedText?.status === 'tooManyLines')
    return { ...values, reading: { type: 'tooManyLines' } };
  if (entries.length <= 1) return { ...values, reading: { type: 'plainText' } };
  const drafts = resolveLines(context, entries, manual);
  return { ...values, reading: { type: 'lines', drafts } };
}
