import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';
import { FONTS } from '../app.config';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_MB = 3.9;
const MAX_ASSETS_MB = 0.5;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function getTotalSizeMb(filePaths: string[]): number {
  return filePaths.reduce((byteCount, filePath) => byteCount + statSync(filePath).size, 0) / 1e6;
}

const platformArguments = ['--platform', 'ios', '--platform', 'android'];
runCommand(
  'expo',
  ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  '.',
);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecodeMb = getTotalSizeMb([path.join(OUTPUT_DIRECTORY, bundle)]);
  const assetsMb = getTotalSizeMb([
    ...assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)),
    ...FONTS.map((font) => require.resolve(font.path)),
  ]);
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode, ${assetsMb.toFixed(2)} MB of assets and fonts`,
  );

  assert(bytecodeMb <= MAX_BYTECODE_MB, `${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB.`);
  assert(assetsMb <= MAX_ASSETS_MB, `${platform} assets exceed ${MAX_ASSETS_MB} MB.`);
  assert(sources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx.`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
}
