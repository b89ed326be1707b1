import type { Locator, Page } from '@playwright/test';

/** A press this long is never taken for the second tap of a double tap. */
const PRESS_DURATION_MS = 360;
const SWIPE_DISTANCE = 130;

type Name = string | RegExp;

/** Drives the app in Chromium by roles and labels. Screens behind the front one are ignored. */
export class AppPage {
  constructor(readonly page: Page) {}

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  tap(locator: Locator): Promise<void> {
    return locator.click({ delay: PRESS_DURATION_MS });
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) await this.tap(this.getByRole('button', name).last());
  }

  tapTab(name: Name): Promise<void> {
    return this.tap(this.getByRole('tab', name));
  }

  tapOption(name?: Name): Promise<void> {
    return this.tap(this.getByRole('radio', name).first());
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .fill(text);
  }

  async swipeCard(direction: 'left' | 'right'): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height * 0.7);
    await this.page.mouse.down();
    await this.page.mouse.move(
      width / 2 + (direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE),
      height * 0.7,
      { steps: 8 },
    );
    await this.page.mouse.up();
  }
}
