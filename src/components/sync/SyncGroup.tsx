import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { clockAtom } from '@/atoms/clock';
import { pulledCountAtom, syncPhaseAtom, syncStateAtom } from '@/atoms/sync';
import { Dialog } from '@/components/modals/Dialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { requestSyncConsent, resumePausedSync, runSyncCycle } from '@/services/sync/syncCycle';
import { describeInstant } from '@/utils/descriptions';

export function SyncGroup(): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const phase = useAtomValue(syncPhaseAtom);
  const pulledCount = useAtomValue(pulledCountAtom);
  const { lastSyncAt, pendingCount } = useAtomValue(syncStateAtom);
  const [isConfirmingUpload, setIsConfirmingUpload] = useState(false);
  const { getText } = localizer;

  function getAction(): { label: string; onPress: () => void } {
    if (phase === 'needsConsent')
      return { label: getText('sync.turnOn'), onPress: () => requestSyncConsent(runtime) };
    if (phase === 'accountChanged' || phase === 'cloudErased')
      return { label: getText('sync.resume'), onPress: () => setIsConfirmingUpload(true) };
    return { label: getText('sync.syncNow'), onPress: () => runSyncCycle(runtime) };
  }

  return (
    <>
      <RowGroup
        heading={getText('sync.heading')}
        caption={getText('sync.pending', { count: pendingCount })}
      >
        <Row
          label={
            phase === 'syncing' && pulledCount > 0
              ? getText('sync.received', { count: pulledCount })
              : getText(`sync.${phase}`)
          }
        />
        <Row
          label={getText('sync.lastSync')}
          value={
            lastSyncAt === null
              ? getText('sync.never')
              : describeInstant(lastSyncAt, clock, localizer)
          }
        />
        {phase !== 'signedOut' && phase !== 'offline' && (
          <Row labelColor="accent" {...getAction()} />
        )}
      </RowGroup>
      {isConfirmingUpload && (
        <Dialog
          title={getText('sync.resumeQuestion')}
          detail={getText('sync.resumeDetail')}
          actions={[
            {
              label: getText('sync.resume'),
              tone: 'primary',
              onPress: () => resumePausedSync(runtime)
            }
          ]}
          onClose={() => setIsConfirmingUpload(false)}
        />
      )}
    </>
  );
}
