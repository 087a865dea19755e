import assert from 'node:assert/strict';
import axe from 'axe-core';

const CONTROLS = 'button, input, textarea, a, [role=radio], [role=checkbox], [role=switch]';

function layoutFaults(controls) {
  const faults = [];
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  for (const element of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`under 48 points: ${name(element)}`);
  }
  for (const element of [...document.querySelectorAll('.text')].filter(shown)) {
    const { left, right } = element.getBoundingClientRect();
    const outside = left < -1 || right > window.innerWidth + 1;
    if (outside || element.scrollWidth > element.clientWidth + 1) faults.push(`cut off: ${name(element)}`);
  }
  return faults;
}

/** Doubles every text's size and line height, as a phone's 200% text setting does. Gives the undo. */
export async function doubleText(page) {
  const sheet = await page.evaluateHandle(() => {
    const rules = [...document.querySelector('link[rel=stylesheet]').sheet.cssRules]
      .map((rule) => rule.cssText)
      .filter((rule) => /^\.(text|leading)-.*(font-size|line-height)/.test(rule))
      .map((rule) =>
        rule.replace(/(font-size|line-height): ([\d.]+)px/g, (_, name, px) => `${name}: ${px * 2}px`),
      );
    if (!rules.length) throw new Error('No text sizes were found to double.');
    const doubled = new CSSStyleSheet();
    doubled.replaceSync(rules.join('\n'));
    document.adoptedStyleSheets = [doubled];
    return doubled;
  });
  return () => sheet.evaluate((doubled) => doubled.replaceSync(''));
}

/** Fails on any axe-core finding, any target under 48 points, or any text cut off, also at 200%. */
export async function audit(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  assert.deepEqual(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`),
    [],
  );
  assert.deepEqual(await page.evaluate(layoutFaults, CONTROLS), []);
  const undo = await doubleText(page);
  assert.deepEqual(await page.evaluate(layoutFaults, CONTROLS), []);
  await undo();
}
