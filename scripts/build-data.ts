// Checks the description in network/ and writes the app's read-only JSON to src/data/.
import { writeFileSync } from 'node:fs';
import { buildAssets, toJsonText } from './network/buildAssets';
import { readDescription } from './network/readDescription';
import { DescriptionError } from './network/table';

try {
  const assets = buildAssets(readDescription());
  for (const [name, asset] of Object.entries(assets)) {
    writeFileSync(`src/data/${name}.json`, `${toJsonText(asset)}\n`);
  }
  const { lines, stations, services } = assets;
  console.log(`${lines.length} lines, ${stations.length} stations, ${services.length} services.`);
} catch (error) {
  if (!(error instanceof DescriptionError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
