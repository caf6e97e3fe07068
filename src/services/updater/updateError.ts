export type UpdateFailure =
  | 'notConfigured'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'serverError'
  | 'invalidManifest'
  | 'forbiddenUrl'
  | 'tooLarge'
  | 'checksumMismatch'
  | 'invalidContent'
  | 'newerSchema'
  | 'storageError';

export class UpdateError extends Error {
  override readonly name = 'UpdateError';
  readonly failure: UpdateFailure;

  constructor(failure: UpdateFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.failure = failure;
  }
}

/** The network and storage code classifies its errors, so any other error is the content's. */
export function getUpdateFailure(error: unknown): UpdateFailure {
  return error instanceof UpdateError ? error.failure : 'invalidContent';
}
