import { AppError } from '@/lib/errors/AppError';

export class TimeoutError extends AppError {
  name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`Call exceeded timeoutMs=${timeoutMs}`);
  }
}
