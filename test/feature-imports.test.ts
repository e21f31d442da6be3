import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

// The linter finds cycles between files. Two features can depend on each other without one.

function getFeatureName(filePath) {
  return filePath.match(/\/features\/([^/]+)\//)?.[1];
}

function readFeatureDependencies(appName) {
  const dependencies = new Map();
  for (const filePath of globSync(`apps/${appName}/src/features/**/*.{ts,tsx}`, { exclude: ['**/*.test.*'] })) {
    const featureName = getFeatureName(filePath);
    const importedNames = [...readFileSync(filePath, 'utf8').matchAll(/from '(\.[^']+)'/g)]
      .map(([, specifier]) => getFeatureName(path.posix.join(path.dirname(filePath), specifier)))
      .filter((name) => name && name !== featureName);
    dependencies.set(featureName, new Set([...(dependencies.get(featureName) ?? []), ...importedNames]));
  }
  return dependencies;
}

function findCycles(dependencies, chain) {
  return [...(dependencies.get(chain.at(-1)) ?? [])].flatMap((name) => {
    if (name === chain[0]) return [[...chain, name].join(' -> ')];
    return chain.includes(name) ? [] : findCycles(dependencies, [...chain, name]);
  });
}

test.each(['server', 'mobile', 'admin'])('the features of %s have no import cycle', (appName) => {
  const dependencies = readFeatureDependencies(appName);

  expect(dependencies.size).toBeGreaterThan(1);
  expect([...dependencies.keys()].flatMap((name) => findCycles(dependencies, [name]))).toEqual([]);
});
