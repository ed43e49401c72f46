import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { EyeSample } from '~/domain/eyeSample';

import type { Footage } from './footage';

const number = z.string().min(1).transform(Number).pipe(z.number());
const eye = z.union([z.literal('').transform(() => null), number]);
const row = z.object({
  t: number.pipe(z.number().nonnegative()),
  leftOpen: eye,
  rightOpen: eye,
  faceFound: z.union([
    z.stringbool(),
    number.pipe(z.literal([0, 1])).transform(Boolean),
  ]),
});

function columnNames(header: string[]): string[] {
  const known = Object.keys(row.shape);
  const names = header.map(
    (cell) =>
      known.find((name) => name.toLowerCase() === cell.toLowerCase()) ?? cell,
  );
  const missing = known.find(
    (name) => names.filter((found) => found === name).length !== 1,
  );
  if (missing)
    throw new Error(`the first line must name the column "${missing}" once`);
  return names;
}

/** Reads a CSV as `npm run eyes` writes it. */
export function footageOfTrace(csv: Buffer | string): Footage {
  let lastT = -1;
  const samples = parse<EyeSample, Record<string, string>>(csv, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: columnNames,
    on_record(cells, { lines }) {
      const { data, error } = row.safeParse(cells);
      if (error) {
        const column = String(error.issues[0].path[0]);
        throw new Error(
          `line ${lines}: "${cells[column]}" is not a value for ${column}`,
        );
      }
      if (data.t <= lastT)
        throw new Error(`line ${lines}: t must be later than ${lastT}`);
      lastT = data.t;
      return data;
    },
  });
  if (samples.length === 0) throw new Error('it holds no samples');

  // The last sample lasts as long as an average one.
  const frameMs = (lastT - samples[0].t) / Math.max(1, samples.length - 1);
  return { samples, lengthMs: Math.round(lastT + frameMs) };
}
