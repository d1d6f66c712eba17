import { AppError } from '@/lib/errors/AppError';
import type { TSyncErrorCode } from '@/lib/types/SyncStore';

export class SyncError extends AppError {
  readonly code: TSyncErrorCode;

  constructor(code: TSyncErrorCode, detail = 'no detail') {
    super(`Sync failed with code "${code}": ${detail}`);
    this.name = 'SyncError';
    this.code = code;
  }
}
