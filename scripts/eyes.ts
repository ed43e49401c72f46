// Reads the eyes in videos and photos, and writes one CSV file for each.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { createFrameReader } from '../dev/vision/frameReader';
import { loadNodeModels } from '../dev/vision/nodeModels';
import { decodeFrames, FRAME_MS, requireFile } from './eyes/decode';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run eyes -- --out DIR FILE...';

const csvName = (file: string) => `${parse(file).name}.csv`;

function readArguments(): { out: string; files: string[] } {
  const { values, positionals: files } = parseArgs({
    options: { out: { type: 'string' } },
    strict: false,
  });
  const { out, ...others } = values;
  const [unknown] = Object.keys(others);
  if (unknown) throw new Error(`There is no option "${unknown}". ${USAGE}`);
  if (typeof out !== 'string' || !out || files.length === 0)
    throw new Error(USAGE);
  return { out, files };
}

function requireDistinctNames(files: string[]): void {
  const sources = new Map<string, string>();
  for (const file of files) {
    // macOS and Windows take names that differ only in case for one file.
    const name = csvName(file).toLowerCase();
    const other = sources.get(name);
    if (other) {
      throw new Error(
        `${other} and ${file} would both be written to ${csvName(file)}. Rename one.`,
      );
    }
    sources.set(name, file);
  }
}

async function readToCsv(file: string): Promise<string> {
  const read = createFrameReader(await loadNodeModels());
  const cell = (open: number | null) => open?.toFixed(3) ?? '';
  const rows: string[] = [];
  for await (const frame of decodeFrames(file)) {
    const { t, leftOpen, rightOpen, faceFound } = await read(
      frame,
      rows.length * FRAME_MS,
    );
    rows.push(
      `${t},${cell(leftOpen)},${cell(rightOpen)},${Number(faceFound)}\n`,
    );
  }
  if (rows.length === 0) throw new Error(`${file} holds no picture.`);
  return `t,leftOpen,rightOpen,faceFound\n${rows.join('')}`;
}

async function main(): Promise<void> {
  const { out, files } = readArguments();
  files.forEach(requireFile);
  requireDistinctNames(files);
  mkdirSync(out, { recursive: true });
  for (const file of files) {
    writeFileSync(join(out, csvName(file)), await readToCsv(file));
  }
}

runCommand(main);
