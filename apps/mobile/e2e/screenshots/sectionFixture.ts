import { test as baseTest } from "../support/fixtures";

interface SectionFixture {
  /** Like captureState, with `text` scrolled to the top again after each variant's reflow. */
  captureSection: (name: string, text: string) => Promise<void>;
}

export const test = baseTest.extend<SectionFixture>({
  captureSection: ({ app, captureState }, provide) =>
    provide(async (name, text) => {
      const observer = await app.getText(text).first().evaluateHandle(scrollOnResize);
      await captureState(name);
      await observer.evaluate((resizeObserver) => resizeObserver.disconnect());
    }),
});

/** Runs in the page. The observer also fires once when it starts. */
function scrollOnResize(element: Element): ResizeObserver {
  const observer = new ResizeObserver(() => element.scrollIntoView());
  observer.observe(element);
  observer.observe(document.body);
  return observer;
}
