// Usage: npm run screenshots
// Walks the demo as a visitor would, and writes the README's pictures: one strip of screens for each theme.
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { WEB_APP_PATH } from '@hereabouts/core/product';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launch } from '../server/testing/services.js';
import config from './playwright.config.js';
import { say } from './support/chat.js';
import { openTab } from './support/fixtures.js';
import { signInByEmail } from './support/signIn.js';

const DEMO = fileURLToPath(new URL('../server/bin/demo.js', import.meta.url));
const FOLDER = fileURLToPath(new URL('../docs/screenshots', import.meta.url));
const SCALE = 1.5;
const GAP = 36;
// Long enough for tiles, markers and springs to come to rest when they are drawn in software.
const SETTLE_MS = 4000;

const { viewport, locale, launchOptions } = config.use;
const [width, height] = [viewport.width * SCALE, viewport.height * SCALE];
const press = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first().click();

/** Each goes on from the one before. */
const SCREENS = [
  (page) =>
    page
      .getByRole('button', { name: /^Marker: / })
      .first()
      .waitFor(),
  (page) => page.getByRole('list', { name: 'Trending' }).getByRole('button').first().click(),
  async (page) => {
    await page.goBack();
    await openTab(page, 'Chats');
    await press(page, /your area/);
    await say(page, 'Hello, neighbours 👋');
  },
  async (page) => {
    await page.goBack();
    await openTab(page, 'Feed');
  },
];

async function signUp(page, demo) {
  // The demo prints what a server would mail.
  const terminal = {
    get mail() {
      return [{ text: /Sign-in code for .*/.exec(demo.output())[0] }];
    },
  };
  await signInByEmail(page, terminal, 'visitor@example.com');
  await page.getByLabel('Handle').fill('visitor');
  await press(page, 'Create profile');
  await press(page, 'Not now');
}

function frame(picture) {
  const outline = (style) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${GAP}" ${style}/></svg>`,
    );
  return sharp(picture)
    .composite([
      { input: outline('fill="none" stroke="#8c959f" stroke-opacity="0.6" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();
}

const writeStrip = (theme, pictures) =>
  sharp(pictures, { join: { across: pictures.length, shim: GAP, background: 'transparent' } })
    .webp({ quality: 85, smartSubsample: true })
    .toFile(`${FOLDER}/${theme}.webp`);

async function photograph(browser, demo) {
  const page = await browser.newPage({ viewport, locale, deviceScaleFactor: SCALE });
  await page.goto(demo.ready[1] + WEB_APP_PATH);
  await signUp(page, demo);
  const strips = { light: [], dark: [] };
  for (const open of SCREENS) {
    await open(page);
    for (const [colorScheme, pictures] of Object.entries(strips)) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      pictures.push(await frame(await page.screenshot()));
    }
  }
  return strips;
}

if (!launchOptions.executablePath) throw new Error('This needs Chromium. Install it, or set CHROMIUM_PATH.');
mkdirSync(FOLDER, { recursive: true });
const browser = await chromium.launch(launchOptions);
const demo = await launch(process.execPath, [DEMO], /Listening on (\S+)\n/, { env: { ...process.env, PORT: '0' } });
try {
  for (const [theme, pictures] of Object.entries(await photograph(browser, demo))) await writeStrip(theme, pictures);
  console.log(`Wrote ${FOLDER}.`);
} finally {
  await Promise.all([browser.close(), demo.stop()]);
}
