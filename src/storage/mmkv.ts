import { createMMKV } from 'react-native-mmkv';

import type { IKeyValueStore } from '@/lib/types/IKeyValueStore';

export function openKeyValueStore(id: string): IKeyValueStore {
  // By default MMKV discards a damaged file whole.
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}
