/** Import this first to run a test file as Android, with stubs generated from the Kotlin modules. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';

const KOTLIN_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/java/app/kinbell',
);

export const readKotlinFile = file =>
  readFileSync(path.join(KOTLIN_DIRECTORY, file), 'utf8');

/** The stub throws on a wrong argument count, as React Native does. */
const createMethodStub = (name, parameterList) => {
  const parameters = parameterList.split(',').filter(Boolean);
  const hasPromise = parameterList.endsWith(': Promise');
  const expectedCount = parameters.length - Number(hasPromise);
  return jest.fn((...args) => {
    if (args.length !== expectedCount) {
      throw new Error(
        `${name} takes ${expectedCount} arguments, got ${args.length}.`,
      );
    }
    return hasPromise ? Promise.resolve(null) : undefined;
  });
};

const moduleFiles = readdirSync(KOTLIN_DIRECTORY, { recursive: true }).filter(
  file => file.endsWith('Module.kt'),
);
for (const source of moduleFiles.map(readKotlinFile)) {
  const [, moduleName] = source.match(/const val NAME = "(\w+)"/);
  const methods = [...source.matchAll(/@ReactMethod\s+fun (\w+)\((.*?)\)/g)];
  NativeModules[moduleName] = Object.fromEntries(
    methods.map(([, name, parameterList]) => [
      name,
      createMethodStub(name, parameterList),
    ]),
  );
}

Platform.OS = 'android';
Platform.select = options =>
  options.android ?? options.native ?? options.default;
