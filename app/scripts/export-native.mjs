import { expo } from './expo.mjs';

// This proves that every import resolves for both phones. Hermes' compiler is skipped: it has no build for Arm Linux.
expo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  '.expo/native',
);
