/** Only these are sent, so that an edit leaves alone what someone else has changed meanwhile. */
export const editsOf = <Values extends object>(
  initial: Partial<Record<keyof Values, unknown>>,
  values: Values,
) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initial[name as keyof Values]),
  ) as Partial<Values>;
