import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

/** A mistake in the network description, worded for the maintainer who made it. */
export class DescriptionError extends Error {
  constructor(where: string, problem: string) {
    super(`${where}: ${problem}`);
  }
}

/** `where` is the entry's file and line. */
export type Row<Schema extends z.ZodType> = z.output<Schema> & { where: string };

export function readTable<Schema extends z.ZodObject>(
  folder: string,
  file: string,
  schema: Schema,
): Row<Schema>[] {
  let records: { record: unknown; info: { lines: number } }[];
  try {
    records = parse(readFileSync(join(folder, file)), {
      bom: true,
      columns: true,
      info: true,
      skip_empty_lines: true,
      trim: true,
    });
  } catch (error) {
    throw new DescriptionError(`network/${file}`, (error as Error).message);
  }
  return records.map(({ record, info }) => {
    const where = `network/${file}:${info.lines}`;
    const result = schema.safeParse(record);
    if (result.success) return { ...result.data, where };
    const [{ path, message }] = result.error.issues;
    throw new DescriptionError(where, `column "${String(path[0])}": ${message}`);
  });
}

/** Indexes rows by one or more keys each, refusing a key that appears twice. */
export function indexRows<T extends { where: string }>(
  rows: T[],
  keysOf: (row: T) => string[],
): Map<string, T> {
  const index = new Map<string, T>();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      const earlier = index.get(key);
      if (earlier) throw new DescriptionError(row.where, `"${key}" is already at ${earlier.where}`);
      index.set(key, row);
    }
  }
  return index;
}
