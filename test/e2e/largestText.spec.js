import { SCENES, showScene, VARIANTS } from '../screenshots/showScene';
import { findLayoutProblems } from './findLayoutProblems';
import { expect, test } from './preview';

for (const scene of SCENES) {
  test(`${scene.name} holds at fontScale 3.1 and 320 points`, async ({ page }) => {
    await showScene(page, scene, VARIANTS.largestText);
    expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  });
}

test('text is drawn at 3.1 times its size', async ({ page }) => {
  await showScene(page, {}, VARIANTS.largestText);
  await expect(page.getByText('Add', { exact: true })).toHaveCSS('font-size', '49.6px');
});

for (const [css, expectedProblem] of [
  ['[dir="auto"] { white-space: nowrap !important; }', /^Clipped text/],
  ['[dir="auto"] { margin-top: -40px !important; }', /^Overlapping texts/],
  ['body::after { content: ""; position: fixed; inset: 0; z-index: 9; }', /^Hidden control/],
]) {
  test(`findLayoutProblems reports ${expectedProblem.source.slice(1)}`, async ({ page }) => {
    await showScene(page, {}, VARIANTS.largestText);
    await page.addStyleTag({ content: css });
    expect(await page.evaluate(findLayoutProblems)).toContainEqual(
      expect.stringMatching(expectedProblem),
    );
  });
}
