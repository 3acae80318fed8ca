import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { compareNames } from './compareNames';
import { parseKotlin } from './parseKotlin';
import { MODULE_DIRECTORY } from './project';
import { readBindings } from './readBindings';
import moduleConfig from '../../modules/ampdeck-audio/expo-module.config.json';
import { listKotlinFiles } from '../jvm/compileKotlin';

const BINDING_DIRECTORY = join(MODULE_DIRECTORY, 'src');

/** Compares each Kotlin Module class with the TypeScript file of the same name. */
export function checkBindings(): string[] {
  const kotlinFiles = listKotlinFiles(join(MODULE_DIRECTORY, 'android/src/main')).map((path) => ({
    className: basename(path, '.kt'),
    ...parseKotlin(readFileSync(path, 'utf8')),
  }));
  const modules = kotlinFiles.filter(({ moduleClass }) => moduleClass !== null);
  const bindings = readBindings(
    readdirSync(BINDING_DIRECTORY).map((fileName) => join(BINDING_DIRECTORY, fileName)),
  );
  const bindingShapes = bindings.flatMap(({ shapes }) => shapes);

  return [
    ...compareNames(
      {
        source: 'the Kotlin source',
        names: modules.flatMap(({ moduleClass }) => moduleClass ?? []),
      },
      { source: 'expo-module.config.json', names: moduleConfig.android.modules },
    ),
    ...compareNames(
      { source: 'the Kotlin source', names: modules.map(({ className }) => className) },
      { source: 'the bindings', names: bindings.map(({ className }) => className) },
    ),
    ...bindings.flatMap(({ className, members }) =>
      compareNames(
        { source: `${className}.ts`, names: members },
        {
          source: `${className}.kt`,
          names: modules.find((module) => module.className === className)?.members ?? [],
        },
      ),
    ),
    ...kotlinFiles.flatMap(({ className, shapes }) =>
      shapes
        .filter((shape) => !bindingShapes.includes(shape))
        .map((shape) => `${shape} in ${className}.kt matches no type in the bindings.`),
    ),
  ];
}
