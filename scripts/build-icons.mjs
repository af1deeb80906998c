// Draws the app's PNG icons from src/assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import config from '../playwright.config.mjs';

const GROUND = JSON.parse(readFileSync('app.json', 'utf8')).expo.android.adaptiveIcon
  .backgroundColor;
const ICONS = {
  icon: { size: 1024, ground: GROUND, margin: 0 },
  // Android crops the outer third of this one.
  'icon-foreground': { size: 1024, ground: 'none', margin: 0.19 },
  'icon-notification': { size: 96, ground: 'none', margin: -0.15, filter: 'brightness(9)' },
};

const browser = await chromium.launch(config.use.launchOptions);
for (const [name, { size, ground, margin, filter = 'none' }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="background:${ground}">
    <div style="position:fixed;inset:${margin * size}px;filter:${filter}">
    ${readFileSync('src/assets/icon.svg', 'utf8')}`);
  await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: ground === 'none' });
}
await browser.close();
