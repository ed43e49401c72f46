import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { scores } from './sounds/scores';
import { renderWav } from './sounds/synth';

for (const [name, score] of Object.entries(scores)) {
  const file = `assets/sounds/${name}.wav`;
  writeFileSync(path.join(__dirname, '..', file), renderWav(score));
  console.log(`Wrote ${file}`);
}
