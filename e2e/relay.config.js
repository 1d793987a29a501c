import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  grep: /@relay/,
  grepInvert: [],
  use: { iceTransportPolicy: 'relay' },
});
