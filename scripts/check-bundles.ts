// Exports the production entry for iOS and Android, and checks the bundles' modules and size.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', PlatformExport>;
}

const MAX_ANDROID_SIZE_MB = 8;
const BYTES_PER_MB = 1_000_000;
const ENTRY_SOURCE = '/apps/mobile/index.tsx';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hereabouts-export-'));
const outputDirectory = path.join(temporaryDirectory, 'dist');

function exportBundles(): void {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  execFileSync(
    process.execPath,
    [path.resolve('node_modules/expo/bin/cli'), ...args, '--output-dir', outputDirectory],
    {
      cwd: 'apps/mobile',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
        EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
        // Metro caches under TMPDIR. A release must not reuse modules with these URLs inlined.
        TMPDIR: temporaryDirectory,
      },
    },
  );
}

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function isForbiddenSource(source: string): boolean {
  const isDependency = source.includes('/node_modules/');
  return isDependency ? source.includes('/node_modules/zod/') : /\/(dev|test)\//.test(source);
}

function checkSources({ bundle }: PlatformExport): void {
  const { sources } = readJsonFile(`${bundle}.map`) as { sources: string[] };
  // isForbiddenSource relies on paths that start at the repository root.
  assert.ok(sources.includes(ENTRY_SOURCE), `${bundle}.map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter(isForbiddenSource);
  assert.ok(
    forbiddenSources.length === 0,
    `${bundle} must not contain these modules:\n${forbiddenSources.join('\n')}`,
  );
}

function checkAndroidSize({ bundle, assets }: PlatformExport): void {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizeMb = [...filePaths]
    .map((filePath) => statSync(path.join(outputDirectory, filePath)).size / BYTES_PER_MB)
    .reduce((totalMb, fileSizeMb) => totalMb + fileSizeMb, 0);
  console.log(`Android bytecode plus assets: ${sizeMb.toFixed(2)} MB`);
  assert.ok(
    sizeMb <= MAX_ANDROID_SIZE_MB,
    `Android size must be at most ${MAX_ANDROID_SIZE_MB} MB, received ${sizeMb.toFixed(2)} MB`,
  );
}

try {
  exportBundles();
  const { fileMetadata } = readJsonFile('metadata.json') as ExportMetadata;
  checkSources(fileMetadata.ios);
  checkSources(fileMetadata.android);
  checkAndroidSize(fileMetadata.android);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
