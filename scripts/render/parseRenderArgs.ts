import { parseArgs } from 'node:util';

import type { NumberRange } from '../../src/domain/math';
import { HEARING_LIMIT_RANGE } from '../../src/domain/settings';
import type { EffectSettings } from '../../src/domain/sound/effectParameters';
import {
  BAND_FREQUENCIES_HZ,
  BAND_GAIN_RANGE,
  STRENGTH_RANGE,
} from '../../src/domain/sound/equalizer';
import { BOOST_RANGE } from '../../src/domain/sound/gain';
import { CommandError } from '../commandError';

const USAGE =
  'Usage: npm run render:wav -- IN.wav OUT.wav [--boost=200] [--bands=5,3,-1,3,5] [--bass=0] [--virtualizer=0] [--hearing-limit=85]';
const OPTIONS = {
  boost: { type: 'string', default: '100' },
  bands: { type: 'string', default: '0,0,0,0,0' },
  bass: { type: 'string', default: '0' },
  virtualizer: { type: 'string', default: '0' },
  'hearing-limit': { type: 'string' },
} as const;

interface RenderRequest {
  inputPath: string;
  outputPath: string;
  settings: EffectSettings;
}

function parseNumber(optionName: string, text: string, { min, max }: NumberRange): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new CommandError(
    `--${optionName} must be a number from ${min} to ${max}, but is "${text}".`,
  );
}

function parseBands(text: string): number[] {
  const fields = text.split(',');
  if (fields.length !== BAND_FREQUENCIES_HZ.length) {
    throw new CommandError(
      `--bands must have ${BAND_FREQUENCIES_HZ.length} gains, but has ${fields.length}.`,
    );
  }
  return fields.map((field) => parseNumber('bands', field, BAND_GAIN_RANGE));
}

export function parseRenderArgs(args: string[]): RenderRequest {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [inputPath, outputPath] = positionals;
  if (!inputPath || !outputPath || positionals.length > 2) throw new CommandError(USAGE);

  const limit = values['hearing-limit'];
  const maxGain =
    limit === undefined ? null : parseNumber('hearing-limit', limit, HEARING_LIMIT_RANGE) / 100;
  const gain = Math.min(parseNumber('boost', values.boost, BOOST_RANGE) / 100, maxGain ?? Infinity);
  const equalizer = {
    gainsDb: parseBands(values.bands),
    bass: parseNumber('bass', values.bass, STRENGTH_RANGE),
    virtualizer: parseNumber('virtualizer', values.virtualizer, STRENGTH_RANGE),
  };
  return { inputPath, outputPath, settings: { gain, equalizer, maxGain } };
}
