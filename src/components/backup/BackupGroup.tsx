import type { ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useBackup } from '@/hooks/backup/useBackup';
import { useLocalizer } from '@/hooks/useLocalizer';

const COUNT_ROWS = [
  ['item', 'backup.items'],
  ['routine', 'backup.routines'],
  ['daysOff', 'backup.daysOff'],
  ['note', 'backup.notes'],
  ['setting', 'backup.settings']
] as const;

export function BackupGroup(): ReactElement {
  const { getText } = useLocalizer();
  const {
    runningOperation,
    percent,
    preview,
    startExport,
    chooseFile,
    confirmRestore,
    closePreview
  } = useBackup();

  return (
    <>
      <RowGroup heading={getText('backup.heading')} caption={getText('backup.hint')}>
        {(['export', 'restore'] as const).map((operation) => (
          <Row
            key={operation}
            label={getText(`backup.${operation}`)}
            labelColor="accent"
            value={
              operation === runningOperation && percent > 0
                ? getText('backup.progress', { percent })
                : undefined
            }
            disabled={runningOperation !== null}
            onPress={operation === 'export' ? startExport : chooseFile}
          />
        ))}
      </RowGroup>
      {preview && 'error' in preview && (
        <Dialog
          title={getText('backup.refusedTitle')}
          detail={getText(preview.error, { position: preview.position ?? 0 })}
          cancelLabel={getText('common.dismiss')}
          onClose={closePreview}
        />
      )}
      {preview && 'counts' in preview && (
        <Dialog
          title={getText('backup.previewTitle')}
          detail={getText('backup.previewDetail')}
          actions={[
            {
              label: getText('backup.confirm'),
              tone: 'primary',
              onPress: () => confirmRestore(preview)
            }
          ]}
          onClose={closePreview}
        >
          <RowGroup>
            {COUNT_ROWS.map(([recordType, textKey]) => (
              <Row
                key={recordType}
                label={getText(textKey)}
                value={String(preview.counts[recordType])}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
