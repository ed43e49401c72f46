/** Every partial lies under 5 kHz, so a higher rate would only add bytes. */
const SAMPLE_RATE = 22_050;
const HEADER_BYTES = 44;
/** Long enough to keep a note's edge from clicking, too short to hear. */
const EDGE_SEC = 0.003;

type Note = {
  startSec: number;
  lengthSec: number;
  hz: number;
  /** The pitch that the note has slid to by its end. */
  endHz?: number;
  /** The amplitude of each harmonic, from the fundamental up. */
  harmonics: number[];
  /** The time in which the note fades to about a third. Steady without it. */
  decaySec?: number;
};

export type Score = {
  lengthSec: number;
  /** The loudest sample, as a share of full scale. */
  peak: number;
  notes: Note[];
};

function addNote(samples: Float64Array, note: Note) {
  const { hz, endHz = hz, lengthSec, decaySec = Infinity } = note;
  const first = Math.round(note.startSec * SAMPLE_RATE);
  let phase = 0;

  for (let i = 0; i < lengthSec * SAMPLE_RATE; i++) {
    const t = i / SAMPLE_RATE;
    const edge = Math.min(1, t / EDGE_SEC, (lengthSec - t) / EDGE_SEC);
    const wave = note.harmonics.reduce(
      (sum, amplitude, n) => sum + amplitude * Math.sin((n + 1) * phase),
      0,
    );
    samples[first + i] += wave * edge * Math.exp(-t / decaySec);
    phase += (2 * Math.PI * hz * (endHz / hz) ** (t / lengthSec)) / SAMPLE_RATE;
  }
}

function wavHeader(dataBytes: number) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // The format chunk's length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  header.writeUInt16LE(2, 32); // Bytes a sample
  header.writeUInt16LE(16, 34); // Bits a sample
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** WAV, because compressed formats pad both ends and so leave a gap in a loop. */
export function renderWav(score: Score): Buffer {
  const samples = new Float64Array(Math.round(score.lengthSec * SAMPLE_RATE));
  score.notes.forEach((note) => addNote(samples, note));

  const loudest = samples.reduce((max, s) => Math.max(max, Math.abs(s)), 0);
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, i) =>
    data.writeInt16LE(
      Math.round((sample / loudest) * score.peak * 32_767),
      i * 2,
    ),
  );
  return Buffer.concat([wavHeader(data.length), data]);
}
