import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium.mjs';

const ADDRESS = `127.0.0.1:${process.env.E2E_PORT ?? 4173}`;

// Drives the release web build in dist/, at the size of a phone.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://${ADDRESS}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
        // A request that no test answers must not leave this machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--no-proxy-server',
      ],
    },
  },
  webServer: {
    command: `serve dist --single --no-clipboard --no-request-logging --listen tcp://${ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${ADDRESS}`,
  },
});
