import { expect, type Locator } from '@playwright/test';
import { AppPage } from '../support/app-page';

export class PagedPage extends AppPage {
  /** Turns the wheel over a virtualized list until the row has been loaded and drawn. */
  async scrollTo(row: Locator) {
    await this.page.mouse.move(200, 500);
    await expect
      .poll(
        async () => {
          await this.page.mouse.wheel(0, 3_000);
          return row.count();
        },
        { intervals: [50] },
      )
      .toBe(1);
  }
}
