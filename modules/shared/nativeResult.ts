import { AppError } from '@/lib/errors/AppError';

// A native function makes one platform call and returns plain data or a failure. It never throws.

export interface INativeFailure {
  code: string;
  retryAfterSeconds?: number;
}

export type TNativeResult<TData = object> = Promise<TData | INativeFailure>;

export interface INativeEventSource<TEventName extends string, TEvent = unknown> {
  addListener(eventName: TEventName, listener: (event: TEvent) => void): { remove(): void };
}

export function isFailure(result: object): result is INativeFailure {
  return 'code' in result;
}

export async function unwrapResult<TData extends object>(
  call: TNativeResult<TData>
): Promise<TData> {
  const result = await call;
  if (isFailure(result)) throw new AppError(`Native call failed with code "${result.code}"`);
  return result;
}
