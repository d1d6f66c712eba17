import { localizerAtom } from '@/atoms/locale';
import { noticeAtom } from '@/atoms/notice';
import type { TGetText } from '@/i18n/translator';
import type { IRuntime } from '@/lib/types/IRuntime';

export function showNotice({ store }: IRuntime, ...message: Parameters<TGetText>): void {
  store.set(noticeAtom, { text: store.get(localizerAtom).getText(...message) });
}
