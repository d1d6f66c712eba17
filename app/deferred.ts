// Everything that the first frame does not need. `useDeferredModule` loads it after that frame.

export { SHEETS } from './sheets';
export { ShareCapture } from '@/components/share/ShareCapture';
export { Toasts } from '@/components/Toasts/Toasts';
export { startServices } from '@/services/lifecycle';
