import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** The Kotlin module behind each service. */
export const MODULE_FILES = {
  alarm: 'alarm/AlarmModule',
  listener: 'listener/ListenerModule',
  tile: 'tile/TileModule',
};

export const readProjectFile = relativePath =>
  readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');

export const readKotlinFile = name =>
  readProjectFile(`android/app/src/main/java/app/afterbell/${name}.kt`);

/** Returns the first group of every match of the global `pattern`. */
export const findMatches = (source, pattern) =>
  Array.from(source.matchAll(pattern), match => match[1]);

export const readKotlinConstant = (fileName, constantName) =>
  readKotlinFile(fileName).match(`const val ${constantName} = "(.+)"`)[1];

/** Returns `{name, parameters}` per method that a Kotlin module exports. */
export const readModuleMethods = fileName =>
  Array.from(
    readKotlinFile(fileName).matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)/g),
    ([, name, signature]) => ({
      name,
      parameters: Array.from(signature.matchAll(/(\w+): (\w+)/g), match => ({
        name: match[1],
        type: match[2],
      })),
    }),
  );
