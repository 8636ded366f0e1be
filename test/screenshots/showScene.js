import fs from 'node:fs';
import path from 'node:path';
import { openApp, storeRecords } from '../e2e/preview';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_MS = 700;

/**
 * Every screen and state. A scene is `{ name, query?, records?, prepare?(page) }`: the preview's
 * query parameters, records by kind that are already stored, and the steps that lead to the state.
 */
export const SCENES = fs
  .readdirSync(SCENE_DIRECTORY)
  .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes);

const PHONE_INSETS = { top: 47, bottom: 34 };

export const VARIANTS = {
  light: { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
  dark: { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS, colorScheme: 'dark' },
  largestText: { viewport: { width: 320, height: 693 }, insets: { top: 20 }, fontScale: 3.1 },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export async function showScene(page, scene, { viewport, insets, colorScheme, fontScale = 1 }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (scene.records) {
    await storeRecords(page, scene.records);
  }
  await openApp(page, { ...scene.query, fontScale });
  await scene.prepare?.(page);
  await page.waitForTimeout(ANIMATION_MS);
}
