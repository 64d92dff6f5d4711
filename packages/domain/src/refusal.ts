/** Every error code and its HTTP status. Clients branch on the code, never on the wording. */
export const STATUS_OF_CODE = {
  invalid: 400,
  code_refused: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  no_organization: 403,
  not_found: 404,
  version_conflict: 409,
  duplicate: 409,
  wrong_state: 409,
  books_closed: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_OF_CODE;

/** A request that the rules do not allow, with a message for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; current?: unknown } = {},
  ) {
    super(message);
  }
}

/** One broken rule. Forms show each beside its field; the server refuses with the first. */
export interface Problem {
  field: string;
  message: string;
  code?: ErrorCode;
}

export function refuseAny([problem]: readonly Problem[]): void {
  if (problem) throw new Refusal(problem.code ?? 'invalid', problem.message, { field: problem.field });
}

/** `[problem]` when the rule is broken, else `[]`, for spreading into a list of problems. */
export const problemIf = (broken: unknown, field: string, message: string): Problem[] =>
  broken ? [{ field, message }] : [];
