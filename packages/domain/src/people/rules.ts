import type { Day } from '../day';
import { type Problem, problemIf } from '../refusal';

/** Today stays open, or nothing more could be recorded. */
export const closingProblems = (closedThrough: Day | null, today: Day): Problem[] =>
  problemIf(
    closedThrough !== null && closedThrough >= today,
    'closedThrough',
    'The books can be closed only through a day before today.',
  );
