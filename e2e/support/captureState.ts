import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { TYPOGRAPHY } from '../../src/theme/typography';
import type { PreviewPhone } from './PreviewPhone';

const OUTPUT_DIRECTORY = 'e2e/screenshots';
const MIN_NIGHT_CONTRAST_RATIO = 3;
/** Lets toasts and layout measurements settle. */
const SETTLE_DURATION_MS = 350;
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const LONG_PERSON_NAME = 'Maximiliana Featherstonehaugh-Wellington';

/** Returns axe's serious and critical findings. The night theme's contrast minimum is 3:1. */
async function findAccessibilityViolations(page: Page, isNightTheme: boolean): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, node })))
    .filter(({ id, node }) => {
      if (id !== 'color-contrast' || !isNightTheme) return true;
      const { contrastRatio } = node.any[0]?.data as { contrastRatio: number };
      return contrastRatio < MIN_NIGHT_CONTRAST_RATIO;
    })
    .map(({ id, node }) => `${id}: ${node.failureSummary ?? ''} ${node.html.slice(0, 300)}`);
}

/** Saves `<name>.<theme>.png` in the night theme, or in light and dark, and scans each with axe. */
export async function captureState(phone: PreviewPhone, name: string): Promise<void> {
  const { page } = phone;
  const isNightTheme = await phone.isNightTheme();

  for (const theme of isNightTheme ? ['night'] : ['dark', 'light']) {
    await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${theme}.png` });
    expect.soft(await findAccessibilityViolations(page, isNightTheme), name).toEqual([]);
  }
  // The browser logs each failed request, and some states provoke one on purpose.
  const errors = phone.errors.filter((text) => !text.startsWith('Failed to load resource'));
  expect.soft(errors, name).toEqual([]);
}

/** Switches to a 320 x 568 phone, which has a 20 pt status bar and no home indicator. */
export async function switchToSmallPhone({ page }: PreviewPhone): Promise<void> {
  await page.setViewportSize(SMALL_VIEWPORT);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 20, bottom: 0 } });
}

/** Imitates the system's 200 % text size, which the browser build ignores, up to each maxScale. */
export async function switchToLargeText({ page }: PreviewPhone): Promise<void> {
  const rules = Object.values(TYPOGRAPHY).map(
    ({ fontSize, lineHeight, maxScale, textTransform }) => {
      const scale = Math.min(2, maxScale);
      // Only textTransform tells the label variant from the caption variant.
      const caseSelector = textTransform ? `[style*="${textTransform}"]` : '';
      return `[style*="font-size: ${fontSize}px"]${caseSelector} {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
    },
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
