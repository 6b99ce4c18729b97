import type { ErrorCode } from '@/services/api/types';

/** `offline`: the phone has no network. `unreachable`: it has one, but the server did not answer. */
export type AppErrorCode = ErrorCode | 'offline' | 'unreachable' | 'unexpected';

interface AppErrorDetails {
  status?: number;
  field?: string | null;
  retryAfterS?: number | null;
  cause?: unknown;
}

/** The one error type that reaches hooks and screens, which word it by `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  /** The HTTP status, when the server answered. */
  readonly status?: number;
  readonly field?: string;
  readonly retryAfterS?: number;

  constructor(code: AppErrorCode, details: AppErrorDetails = {}) {
    super(`Operation failed with code "${code}"`, { cause: details.cause });
    this.code = code;
    this.status = details.status;
    this.field = details.field ?? undefined;
    this.retryAfterS = details.retryAfterS ?? undefined;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unexpected', { cause: error });
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof AppError && (error.code === 'offline' || error.code === 'unreachable');
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof AppError && error.status === 404;
}
