import { atom, useAtomValue } from 'jotai';
import { unwrap } from 'jotai/utils';

import { waitForDelay } from '@/utils/async';

import type * as DeferredModule from './deferred';

const deferredModuleAtom = unwrap(
  atom(async () => {
    await new Promise(requestAnimationFrame);
    await waitForDelay(0);
    return import('./deferred');
  })
);

/** Returns the sheets and background services, or undefined until the first frame has been drawn. */
export function useDeferredModule(): typeof DeferredModule | undefined {
  return useAtomValue(deferredModuleAtom);
}
