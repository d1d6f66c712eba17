import { AppError } from '@/lib/errors/AppError';
import type { IClock } from '@/lib/types/IClock';
import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';
import type { ILogger } from '@/lib/types/ILogger';
import { parseJson } from '@/utils/json';

const LOG_KEY = 'errors';
const MAX_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 5;
const STACK_FRAME_PATTERN = /^\s+at .+:\d+\)?$/gm;

// Any other message can quote the user's text, as a failed parse or a native call does.
function getSafeMessage(error: Error): string | undefined {
  if (error instanceof AppError) return error.message;
  return error instanceof TypeError ? error.message.replace(/["'`][\s\S]*["'`]/, '…') : undefined;
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: getSafeMessage(error),
    frames: error.stack
      ?.replace(error.message, '')
      .match(STACK_FRAME_PATTERN)
      ?.slice(0, MAX_FRAME_COUNT)
      .map((frame) => frame.trim())
  };
}

/** Keeps the latest errors in `keyValueStore`, which is separate from the one that holds plans. */
export function createErrorLog(keyValueStore: IKeyValueStore, clock: IClock): ILogger {
  let entries: unknown[] | undefined;

  function readEntries(): unknown[] {
    const json = entries ?? parseJson(keyValueStore.getString(LOG_KEY) ?? '[]');
    return Array.isArray(json) ? json : [];
  }

  return {
    logError(operation, error) {
      const time = new Date(clock.getNowMs()).toISOString();
      entries = [...readEntries(), { time, operation, ...describeError(error) }].slice(
        -MAX_ENTRY_COUNT
      );
      try {
        keyValueStore.set(LOG_KEY, JSON.stringify(entries));
      } catch {
        // With storage full the entries stay in memory, where readLog finds them.
      }
    },
    readLog: () => JSON.stringify(readEntries(), null, 2)
  };
}
