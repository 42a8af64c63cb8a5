import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = 4173;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

// PREVIEW_URL selects a preview that is already running, in place of a new production build.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 120_000,
      },
});
