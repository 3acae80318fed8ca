const BEAT_COUNT = 16;
const CHORD_ROOT_SEMITONES = [0, -4, 3, -2];
const ARPEGGIO_SEMITONES = [0, 7, 12, 14, 19];

function computeSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** A 3 ms attack, then an exponential decay. */
function computeEnvelope(seconds: number, decayRate: number): number {
  return Math.min(seconds / 0.003, 1) * Math.exp(-seconds * decayRate);
}

/** Returns four bars of drums, bass and arpeggio. `title` determines the tempo, key and melody. */
export function synthesizeLoop(title: string, sampleRate: number): Float32Array<ArrayBuffer> {
  const seed = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const beatSeconds = 60 / (96 + (seed % 32));
  const keyHz = 55 * 2 ** ((seed % 7) / 12);
  const samples = new Float32Array(Math.round(BEAT_COUNT * beatSeconds * sampleRate));

  return samples.map((_, index) => {
    const beat = index / sampleRate / beatSeconds;
    const beatTime = (beat % 1) * beatSeconds;
    const noteTime = (beat % 0.5) * beatSeconds;
    const rootHz = keyHz * 2 ** ((CHORD_ROOT_SEMITONES[Math.floor(beat / 4)] ?? 0) / 12);
    const noteIndex = (Math.floor(beat * 2) * (1 + (seed % 4))) % ARPEGGIO_SEMITONES.length;
    const noteHz = 4 * rootHz * 2 ** ((ARPEGGIO_SEMITONES[noteIndex] ?? 0) / 12);

    const kick = computeSine(48, beatTime + 0.06 * (1 - Math.exp(-beatTime * 30)));
    const bass = Math.tanh(2 * computeSine(rootHz, noteTime));
    const lead = Math.tanh(3 * computeSine(noteHz, noteTime));
    return (
      0.36 * kick * computeEnvelope(beatTime, 11) +
      0.2 * bass * computeEnvelope(noteTime, 12) +
      0.14 * lead * computeEnvelope(noteTime, 14) +
      0.12 * (2 * Math.random() - 1) * computeEnvelope(noteTime, 25)
    );
  });
}
