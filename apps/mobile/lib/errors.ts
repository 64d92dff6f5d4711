/** What to tell the user about anything thrown. */
export const messageOf = (error: unknown): string =>
  typeof error === 'object' && error && 'message' in error && typeof error.message === 'string'
    ? error.message
    : 'Something went wrong. Try again.';
