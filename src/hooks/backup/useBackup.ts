import { useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { exportBackup } from '@/services/backup/exportBackup';
import type { TProgressListener } from '@/services/backup/progress';
import {
  applyRestore,
  type IRestorePlan,
  type IRestoreRefusal,
  planRestore
} from '@/services/backup/restoreBackup';
import { checkEditAccess } from '@/services/edits/commitEdit';
import { showNotice } from '@/services/notices';

type TOperation = 'export' | 'restore';

interface IBackupControls {
  runningOperation: TOperation | null;
  percent: number;
  preview: IRestorePlan | IRestoreRefusal | null;
  startExport(): void;
  chooseFile(): void;
  confirmRestore(plan: IRestorePlan): void;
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
    try {
      await task((fraction) => setPercent(Math.floor(fraction * 100)));
    } catch {
      showNotice(runtime, operation === 'export' ? 'backup.exportFailed' : 'backup.unreadable');
    }
    setRunningOperation(null);
  }

  return {
    runningOperation,
    percent,
    preview,
    startExport: () => runOperation('export', (onProgress) => exportBackup(runtime, onProgress)),
    chooseFile: () =>
      runOperation('restore', async (onProgress) => {
        const file = checkEditAccess(runtime) && (await runtime.platform.files.pickFile());
        if (!file) return;
        const result = await planRestore(runtime, file, onProgress);
        if ('records' in result && result.records.length === 0)
          showNotice(runtime, 'backup.nothingNew');
        else setPreview(result);
      }),
    confirmRestore: (plan) =>
      runOperation('restore', async (onProgress) => {
        if (await applyRestore(runtime, plan, onProgress)) showNotice(runtime, 'backup.restored');
      }),
    closePreview: () => setPreview(null)
  };
}
