import path from 'node:path';
import { test } from '../e2e/preview';
import { SCENES, showScene, VARIANTS } from './showScene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

for (const scene of SCENES) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${scene.name} ${variantName}`, async ({ page }) => {
      await showScene(page, scene, variant);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`),
      });
    });
  }
}
