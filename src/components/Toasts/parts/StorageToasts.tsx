import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { quarantineNoticeAtom } from '@/atoms/quarantine';
import { isUpdateToastDismissedAtom } from '@/atoms/toasts';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { dismissQuarantineNotice } from '@/services/quarantine';

import { ToastCard } from './ToastCard';

export function QuarantineToast(): ReactElement | null {
  const runtime = useRuntime();
  const text = useAtomValue(quarantineNoticeAtom);
  if (!text) return null;
  return <ToastCard text={text} onDismiss={() => dismissQuarantineNotice(runtime)} />;
}

export function UpdateToast(): ReactElement {
  const { getText } = useLocalizer();
  const setIsDismissed = useSetAtom(isUpdateToastDismissedAtom);
  return <ToastCard text={getText('notice.updateNeeded')} onDismiss={() => setIsDismissed(true)} />;
}
