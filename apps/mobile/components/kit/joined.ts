/** The parts that there are, on one line. */
export const joined = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
