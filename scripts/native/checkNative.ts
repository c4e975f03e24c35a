import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { runCheck } from './runCheck';
import { runCommand } from '../runCommand';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
  'src/theme/colors.json',
];

/** Runs prebuild on a copy, so that a developer's ios/, android/ and package.json stay intact. */
function generateProjects(projectRoot: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectRoot, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install'], projectRoot);
}

async function checkNative(): Promise<void> {
  await runCheck('Swift and Kotlin sources parse', () => {
    const args = ['scan', '--rule', 'scripts/native/syntaxRules.yml', 'modules', 'targets'];
    runCommand('ast-grep', args, '.');
  });

  const projectRoot = mkdtempSync(path.join(tmpdir(), 'pumpwise-prebuild-'));
  try {
    generateProjects(projectRoot);
    await checkIosProject(projectRoot);
    await checkAndroidProject(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

void checkNative();
