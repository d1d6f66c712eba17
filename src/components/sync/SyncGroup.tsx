import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { clockAtom } from '@/atoms/clock';
import { isUpdateNeededAtom } from '@/atoms/database';
import { pulledCountAtom, syncAccountNameAtom, syncPhaseAtom, syncStateAtom } from '@/atoms/sync';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { TSyncPhase } from '@/lib/types/SyncState';
import { turnSyncOn } from '@/services/sync/syncActions';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { describeInstant } from '@/utils/descriptions';

import { SyncActionDialog, type TSyncAction } from './parts/SyncActionDialog';

const PHASES_WITHOUT_ACTION: TSyncPhase[] = ['signedOut', 'offline', 'updateNeeded'];

export function SyncGroup(): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const phase = useAtomValue(syncPhaseAtom);
  const pulledCount = useAtomValue(pulledCountAtom);
  const { lastSyncAt, pendingCount } = useAtomValue(syncStateAtom);
  const accountName = useAtomValue(syncAccountNameAtom);
  const isUpdateNeeded = useAtomValue(isUpdateNeededAtom);
  const [actionToConfirm, setActionToConfirm] = useState<TSyncAction | null>(null);
  const { getText } = localizer;
  const isConnected = accountName !== null && phase !== 'needsConsent';

  function getAction(): { label: string; onPress: () => void } {
    if (phase === 'needsConsent')
      return { label: getText('sync.turnOn'), onPress: () => turnSyncOn(runtime) };
    if (phase === 'accountChanged' || phase === 'cloudErased')
      return { label: getText('sync.resume'), onPress: () => setActionToConfirm('resume') };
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
          detail={isUpdateNeeded ? getText('notice.updateNeeded') : undefined}
        />
        {isConnected && <Row label={getText('sync.account')} detail={accountName} />}
        <Row
          label={getText('sync.lastSync')}
          value={
            lastSyncAt === null
              ? getText('sync.never')
              : describeInstant(lastSyncAt, clock, localizer)
          }
        />
        {!PHASES_WITHOUT_ACTION.includes(phase) && <Row labelColor="accent" {...getAction()} />}
        {isConnected && (
          <Row
            labelColor="accent"
            label={getText('sync.turnOff')}
            onPress={() => setActionToConfirm('turnOff')}
          />
        )}
      </RowGroup>
      {actionToConfirm && (
        <SyncActionDialog action={actionToConfirm} onClose={() => setActionToConfirm(null)} />
      )}
    </>
  );
}
