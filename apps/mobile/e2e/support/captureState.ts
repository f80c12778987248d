import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import type { Language } from "@/domain/fields";

const SMALL_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_TIMEOUT_MS = 500;

/**
 * Writes screenshots/<name>.<variant>.png. Chinese has the variant zh; English has light, dark,
 * small and large-text, and is also checked with axe.
 */
export async function captureState(page: Page, language: Language, name: string): Promise<void> {
  async function writeScreenshot(variant: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  }

  if (language === "zh") return writeScreenshot("zh");
  await writeScreenshot("light");
  await page.emulateMedia({ colorScheme: "dark" });
  await writeScreenshot("dark");
  await page.emulateMedia({ colorScheme: "light" });

  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_VIEWPORT);
  await writeScreenshot("small");
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

  const largeTextStyle = await page.addStyleTag({
    content: await page.evaluate(createLargeTextRules),
  });
  await writeScreenshot("large-text");
  await largeTextStyle.evaluate((element) => element.remove());

  expect.soft(await listSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Runs in the page. Imitates a phone's 200% text size, which scales text but not icons, pins, cards or layout. */
function createLargeTextRules(): string {
  const textElements = [
    ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea"),
  ];
  return textElements
    .filter((element) => !/ionicons/i.test(getComputedStyle(element).fontFamily))
    .filter((element) => !element.closest("[data-testid=card-page], [data-testid=number-pin]"))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * 2) !important; line-height: calc(${lineHeight} * 2) !important; }`;
    })
    .join("\n");
}
