export { memoizeByKey } from '@/lib/memoize';
