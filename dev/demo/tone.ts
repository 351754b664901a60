export const TONE_MS = 3_000;
const SAMPLES_PER_SECOND = 8_000;
const HERTZ = 330;

function chunk(name: string, content: Buffer): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(name), length, content]);
}

/** A soft tone as a WAV file, which stands in for a voice. */
export function toneWav(): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // channels
  format.writeUInt32LE(SAMPLES_PER_SECOND, 4);
  format.writeUInt32LE(SAMPLES_PER_SECOND, 8); // bytes a second
  format.writeUInt16LE(1, 12); // bytes a sample
  format.writeUInt16LE(8, 14); // bits a sample

  const samples = Array.from(
    { length: (SAMPLES_PER_SECOND * TONE_MS) / 1_000 },
    (_, index) => 128 + 12 * Math.sin((2 * Math.PI * HERTZ * index) / SAMPLES_PER_SECOND),
  );
  const parts = [Buffer.from("WAVE"), chunk("fmt ", format), chunk("data", Buffer.from(samples))];
  return chunk("RIFF", Buffer.concat(parts));
}
