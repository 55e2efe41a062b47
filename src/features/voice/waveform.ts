const BAR_COUNT = 32;
const SILENCE_DB = -55;
const MAX_BAR_LEVEL = 9;

/** Reduces metering samples to one digit per bar, taking each bar's loudest sample. */
export function createWaveform(levelsDb: number[]): string {
  const samplesPerBar = levelsDb.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const samples = levelsDb.slice(
      Math.floor(barIndex * samplesPerBar),
      Math.ceil((barIndex + 1) * samplesPerBar),
    );
    const peakDb = Math.min(Math.max(SILENCE_DB, ...samples), 0);
    return Math.round((1 - peakDb / SILENCE_DB) * MAX_BAR_LEVEL);
  }).join('');
}

/** Returns each bar's height as a fraction from 0 to 1. */
export function parseWaveform(waveform: string): number[] {
  return [...waveform].map((digit) => Number(digit) / MAX_BAR_LEVEL);
}
