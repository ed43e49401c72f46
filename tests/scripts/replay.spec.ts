import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { playScenario } from '../../scripts/replay/playScenario';
import { parseScenario } from '../../scripts/replay/scenario';
import { footageOfTrace } from '../../scripts/replay/trace';

const start = '2027-05-11T09:20';
const HEADER = 't,leftOpen,rightOpen,faceFound';
const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function replay(name, text, ...options) {
  const file = join(folder, name);
  if (text) writeFileSync(file, text);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/replay.ts', ...options, file],
    { encoding: 'utf8' },
  );
}

test('it prints a timeline, or one line of JSON', () => {
  const rows = Array.from(
    { length: 50 },
    (_, frame) => `${frame * 100},${frame < 25 ? 0.1 : 0.9},,1`,
  );
  writeFileSync(join(folder, 'eyes.csv'), [HEADER, ...rows].join('\n'));
  const scenario = `\uFEFF${JSON.stringify({ drives: [{ start, trace: 'eyes.csv' }] })}`;

  expect(replay('drive.json', scenario).stdout).toMatch(
    /2\.0 s {2}ALERT.*\n +4\.0 s {2}dismissed\n +5\.0 s {2}completed/,
  );
  expect(
    JSON.parse(replay('drive.json', scenario, '--json').stdout),
  ).toMatchObject([{ alerts: [{ closureSec: 2.5 }], chip: 'Medium · 2.0 s' }]);
});

test.each([
  ['missing.json', null, /missing\.json: no such file\n$/],
  ['broken.json', '{\n"drives": oops\n}', /broken\.json: .*JSON\n$/],
])('%s gets one line and a failing exit', (name, text, message) => {
  const { status, stderr } = replay(name, text);
  expect([status, stderr.trim().split('\n').length]).toEqual([1, 1]);
  expect(stderr).toMatch(message);
});

test.each([
  [[], /not a \{ given, drives \} scenario/],
  [{ drives: [{ start }] }, /drives\[0\]: expected either "eyes" or "trace"/],
  [
    { drives: [{ start: '11/05/2027', eyes: [] }] },
    /drives\[0\]\.start: expected a time/,
  ],
  [
    {
      drives: [
        {
          start,
          eyes: [
            ['open', 1],
            ['shut', 1],
          ],
        },
      ],
    },
    /drives\[0\]\.eyes\[1\]: expected/,
  ],
  [
    {
      given: { settings: { sensitivty: 'high' } },
      drives: [{ start, eyes: [] }],
    },
    /given\.settings: .*sensitivty/,
  ],
])('the scenario %j is refused by field', (json, message) => {
  expect(() => parseScenario(json)).toThrow(message);
});

test('an endless drive is refused before it is played', async () => {
  const scenario = parseScenario({
    drives: [{ start, eyes: [{ repeat: 1e9, eyes: [['open', 60]] }] }],
  });
  await expect(playScenario(scenario)).rejects.toThrow('at most 48 hours');
});

test.each([
  `\uFEFF"t","leftOpen","rightOpen","faceFound"\r\n0, 0.9 ,,TRUE\r\n\r\n100,,,FALSE\r\n,,,\r\n`,
  'T;LEFTOPEN;RightOpen;faceFound\r\n0;0.9;;1.0\n100;;;0.0\r',
  't\tleftOpen\trightOpen\tfaceFound\n0\t0.9\t\t1\n100\t\t\t0',
])(
  'the trace %j, as a spreadsheet saves it, reads like a clean one',
  (saved) => {
    expect(footageOfTrace(saved)).toEqual(
      footageOfTrace(`${HEADER}\n0,0.9,,1\n100,,,0`),
    );
  },
);

test.each([
  ['time,leftOpen,rightOpen,faceFound\n0,1,1,1', /column "t"/],
  [`${HEADER}\n0,0,9,0,9,1`, /columns length is 4, got 6 on line 2/],
  [HEADER, /no samples/],
  [
    `${HEADER}\n0,1,1,1\n100,open,1,1`,
    /line 3: "open" is not a value for leftOpen/,
  ],
  [`${HEADER}\n100,1,1,1\n50,1,1,1`, /line 3: t must be later than 100/],
])('the trace %j is refused with its cause', (csv, message) => {
  expect(() => footageOfTrace(csv)).toThrow(message);
});
