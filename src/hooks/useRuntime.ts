import { use } from 'react';

import type { IRuntime } from '@/lib/types/IRuntime';
import { RuntimeContext } from '@/providers/RuntimeProvider';

export function useRuntime(): IRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}
