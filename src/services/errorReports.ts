import type { TTextKey } from '@/i18n/translator';
import type { IRuntime } from '@/lib/types/IRuntime';
import { showNotice } from '@/services/notices';

/** Returns a rejection handler that logs the error and, if there is a `noticeKey`, tells the user. */
export function createErrorHandler(
  runtime: IRuntime,
  operation: string,
  noticeKey?: TTextKey
): (error: unknown) => null {
  return (error) => {
    runtime.platform.logger.logError(operation, error);
    if (noticeKey) showNotice(runtime, noticeKey);
    return null;
  };
}

export async function exportErrorLog(runtime: IRuntime): Promise<void> {
  const { files, logger } = runtime.platform;
  await files
    .shareJson('halora-error-log.json', [logger.readLog()])
    .catch(createErrorHandler(runtime, 'exportErrorLog', 'about.exportLogFailed'));
}
