import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {findLayoutFaults, scaleText} from './layoutFaults.js';
import {updatePhone} from './phone.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_PHONE_WIDTH = 430;

const VARIANTS = [
  {suffix: '.vi', languageTag: 'vi-VN', width: 320, textScale: 1},
  {suffix: '.es', languageTag: 'es-US', width: 320, textScale: 1},
  {suffix: '.large', languageTag: 'en-US', width: 430, textScale: 1.3},
];

function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function inspectLayout(page, fileName) {
  await waitForLayout(page);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${fileName}.png`});
  }
  expect.soft(await page.evaluate(findLayoutFaults), fileName).toEqual([]);
}

async function inspectAccessibility(page, name) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(descriptions, name).toEqual([]);
}

/**
 * Checks the current screen with axe, and its layout in each language and at
 * 130% text. With SCREENSHOTS set, it also saves an image of each variant.
 */
export async function inspectScreen(page, name) {
  const viewport = page.viewportSize();
  await inspectLayout(page, name);
  await inspectAccessibility(page, name);

  for (const {suffix, languageTag, width, textScale} of VARIANTS) {
    if (viewport.width <= MAX_PHONE_WIDTH) {
      await page.setViewportSize({...viewport, width});
    }
    await updatePhone(page, {languageTags: [languageTag]});
    await waitForLayout(page);
    await page.evaluate(scaleText, textScale);
    await inspectLayout(page, name + suffix);
  }
  await page.evaluate(scaleText, 1);
  await page.setViewportSize(viewport);
  await waitForLayout(page);
}
