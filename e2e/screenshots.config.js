import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';
import { LONG_NAMES } from './support/names';

export default defineConfig(baseConfig, {
  testMatch: '*.capture.js',
  timeout: 300_000,
  // Animation and full-rate video cost CPU and add nothing to a screenshot.
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: ['en', 'ja'].map(language => ({
    name: language,
    use: { language, names: LONG_NAMES[language] },
  })),
});
