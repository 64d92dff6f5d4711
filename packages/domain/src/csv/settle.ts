/** A cell, with what each way of reading would make of it. */
export interface Example<Way extends string> {
  row: number;
  cell: string;
  readings: { way: Way; value: string }[];
}

/** `way` is null where every way gives the same values, and also where the user must choose, given the `doubt`. */
export interface Settled<Way extends string> {
  way: Way | null;
  doubt?: Example<Way>;
}

/**
 * Settles one way of reading, such as day first, for a whole file. A way wins if it alone reads every readable
 * cell. Failing that it wins by majority, but only where no cell could be misread: the others become row errors.
 */
export function settle<Way extends string>(
  cells: readonly { row: number; cell: string }[],
  ways: readonly Way[],
  read: (cell: string, way: Way) => string | null,
): Settled<Way> {
  const readable = cells.flatMap(({ row, cell }): Example<Way>[] => {
    const readings = ways.flatMap((way) => {
      const value = read(cell, way);
      return value === null ? [] : [{ way, value }];
    });
    return readings.length > 0 ? [{ row, cell, readings }] : [];
  });
  const scores = ways.map(
    (way) => readable.filter(({ readings }) => readings.some((r) => r.way === way)).length,
  );
  const best = Math.max(...scores);
  const leaders = ways.filter((_, index) => scores[index] === best);
  const readsAll = best === readable.length;
  const contenders = readsAll ? leaders : ways;

  for (const example of readable) {
    const readings = example.readings.filter(({ way }) => contenders.includes(way));
    if (readings.some(({ value }) => value !== readings[0]?.value))
      return { way: null, doubt: { ...example, readings } };
  }
  if (leaders.length === 1 || (readsAll && leaders.length < ways.length)) return { way: leaders[0] ?? null };
  return { way: null, doubt: readable.find(({ readings }) => readings.length < ways.length) };
}
