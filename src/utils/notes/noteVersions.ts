import type { DayNote } from '@/lib/types/DayNote';
import type { TRecord } from '@/lib/types/records';
import { getStampedValues } from '@/utils/records/stampedFields';

// Two edits of one note share the lines that neither changed.
function appendNewLines(text: string, laterText: string): string {
  if (text === '') return laterText;
  const lines = text.split('\n');
  return [...lines, ...laterText.split('\n').filter((line) => !lines.includes(line))].join('\n');
}

/** Joins the versions that no later one has replaced, oldest first. */
export function composeNote(record: TRecord | undefined): DayNote {
  const versions = [...(record ? getStampedValues(record) : [])]
    .filter(([, { value }]) => value !== null)
    .map(([id, { value, stamp }]) => ({ id, text: String(value), stamp }))
    .sort((first, second) => first.stamp - second.stamp || (first.id < second.id ? -1 : 1));
  return {
    text: versions.map(({ text }) => text).reduce(appendNewLines, ''),
    versionIds: versions.map(({ id }) => id)
  };
}
