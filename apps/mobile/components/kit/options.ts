export interface Option<Value> {
  value: Value;
  label: string;
}

/** The options of a table of labels, such as `ROLE_LABELS`, in its order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
