import { useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { exportBackup } from '@/services/backup/exportBackup';
import type { IRestoreRefusal } from '@/services/backup/readBackup';
import {
  applyRestore,
  type IRestorePreview,
  previewRestore
} from '@/services/backup/restoreBackup';
import { createErrorHandler } from '@/services/errorReports';
import { showNotice } from '@/services/notices';
import { hasEditAccess, requestPaywall } from '@/services/purchases/editAccess';
import type { TProgressListener } from '@/utils/async';

type TOperation = 'export' | 'restore';

interface IBackupControls {
  runningOperation: TOperation | null;
  percent: number;
  preview: IRestorePreview | IRestoreRefusal | null;
  startExport(): void;
  chooseFile(): void;
  confirmRestore(preview: IRestorePreview): void;
  closePreview(): void;
}

export function useBackup(): IBackupControls {
  const runtime = useRuntime();
  const [runningOperation, setRunningOperation] = useState<TOperation | null>(null);
  const [percent, setPercent] = useState(0);
  const [preview, setPreview] = useState<IBackupControls['preview']>(null);

  async function runOperation(
    operation: TOperation,
    task: (onProgress: TProgressListener) => Promise<void>
  ): Promise<void> {
    setPercent(0);
    setRunningOperation(operation);
    const noticeKey = operation === 'export' ? 'backup.exportFailed' : 'backup.unreadable';
    await task((fraction) => setPercent(Math.floor(fraction * 100))).catch(
      createErrorHandler(runtime, `${operation}Backup`, noticeKey)
    );
    setRunningOperation(null);
  }

  return {
    runningOperation,
    percent,
    preview,
    startExport: () => runOperation('export', (onProgress) => exportBackup(runtime, onProgress)),
    chooseFile: () =>
      runOperation('restore', async (onProgress) => {
        if (!hasEditAccess(runtime)) return requestPaywall(runtime);
        const file = await runtime.platform.files.pickFile();
        if (!file) return;
        const result = await previewRestore(runtime, file, onProgress);
        if ('counts' in result && Object.values(result.counts).every((count) => count === 0))
          showNotice(runtime, 'backup.nothingNew');
        else setPreview(result);
      }),
    confirmRestore: (confirmedPreview) =>
      runOperation('restore', async (onProgress) => {
        if (await applyRestore(runtime, confirmedPreview, onProgress))
          showNotice(runtime, 'backup.restored');
      }),
    closePreview: () => setPreview(null)
  };
}
