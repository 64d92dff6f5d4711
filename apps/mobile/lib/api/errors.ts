import { type ErrorCode, Refusal } from '@fam/domain/refusal';

/** `offline`: the server is unreachable or hanging. `device`: the device could not store the change. */
type ApiErrorCode = ErrorCode | 'offline' | 'device';

export interface Failure {
  code: ApiErrorCode;
  message: string;
  field?: string;
  /** The server's copy, on a version conflict. */
  current?: unknown;
}

/** Every failure of a read or a write, with a message that is fit to show. */
export class ApiError extends Error implements Failure {
  readonly code: ApiErrorCode;
  readonly field?: string;
  readonly current?: unknown;

  constructor({ code, message, field, current }: Failure) {
    super(message);
    this.code = code;
    this.field = field;
    this.current = current;
  }

  /** The same request may well succeed later. */
  get passing(): boolean {
    return ['offline', 'unavailable', 'rate_limited', 'unauthorized', 'internal'].includes(this.code);
  }
}

export const offlineError = (message = 'The server cannot be reached. Check the connection and try again.') =>
  new ApiError({ code: 'offline', message });

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal)
    return new ApiError({ code: error.code, message: error.message, ...error.details });
  const cause = error instanceof Error ? error.message : String(error);
  return new ApiError({ code: 'device', message: `This device could not do that: ${cause}` });
}
