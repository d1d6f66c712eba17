import { useAtom } from 'jotai';
import { useEffect } from 'react';

import { noticeAtom } from '@/atoms/notice';

const NOTICE_TIMEOUT_MS = 8000;

/** Clears each notice after it has been on screen for a while. */
export function useNoticeTimeout(): void {
  const [notice, setNotice] = useAtom(noticeAtom);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, setNotice]);
}
