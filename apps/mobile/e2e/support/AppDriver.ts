import type { FileChooser, Locator, Page } from "@playwright/test";

import type { ProjectRecords } from "@/domain/journal";

import { API_BASE_URL } from "./addresses";
import type { PreviewFlag } from "../../dev/previewSettings";

type Role = Parameters<Page["getByRole"]>[0];

/** Operates the preview as a user would. Screens below the top one stay in the page, but hidden. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Launches the app, empty or with `projects` as its journal. */
  async launchApp(projects?: ProjectRecords[]): Promise<void> {
    await this.page.goto("/?app");
    await this.page.getByRole("button").first().waitFor({ timeout: 60_000 });
    if (projects)
      await this.page.evaluate(
        (json) => window.preview!.loadJournal(JSON.parse(json)),
        JSON.stringify(projects)
      );
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressControl(role: Role, name: string | RegExp): Promise<void> {
    await this.getControl(role, name).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl("button", name);
  }

  /** Presses a row or card by one of its texts. */
  async pressText(text: string | RegExp): Promise<void> {
    await this.getText(text).first().click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.getControl("textbox", label).fill(text);
  }

  /** Presses the back button that the navigator draws in a browser. */
  async goBack(): Promise<void> {
    await this.page
      .getByLabel(/(^Go|,) back$/)
      .filter({ visible: true })
      .click();
  }

  /** Presses a button that opens the file chooser and picks `files` in it. */
  async chooseFiles(
    buttonName: string | RegExp,
    files: Parameters<FileChooser["setFiles"]>[0]
  ): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.pressButton(buttonName);
    await (await chooser).setFiles(files);
  }

  async setFlag(flag: PreviewFlag, isOn = true): Promise<void> {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [flag, String(isOn)]
    );
  }

  async setProviderMode(mode: "normal" | "delay" | "error" | "malformed"): Promise<void> {
    await this.page.request.put(`${API_BASE_URL}/dev/provider-mode/${mode}`, {
      failOnStatusCode: true,
    });
  }
}
