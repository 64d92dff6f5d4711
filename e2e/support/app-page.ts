import type { Locator, Page } from '@playwright/test';

/** The kit's controls, found as a user finds them. Each area's page object extends this. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Tabs that are not in front stay in the page, so everything is looked for by role or among the visible. */
  text = (text: string | RegExp, exact = false) =>
    this.page.getByText(text, { exact }).filter({ visible: true });
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  /** A ListRow or a card, by the start of its text. */
  row = (title: string) =>
    this.page.getByRole('button').filter({ has: this.page.getByText(title, { exact: true }) });
  tab = (name: string) => this.page.getByRole('tab', { name });
  dialog = (title: string | RegExp) => this.page.getByRole('dialog', { name: title });
  field = (label: string) =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true });
  fieldError = (label: string) => this.page.getByTestId(`field-${label}`).getByRole('alert');
  fact = (label: string): Locator => this.page.getByTestId(`fact-${label}`).filter({ visible: true });

  /** Fills text, number, money and date fields by their labels. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  select = (label: string, option: string) => this.field(label).selectOption({ label: option });

  /** Chooses in a field that opens a RecordPicker. */
  async pick(label: string, option: string | RegExp) {
    await this.page.getByRole('button', { name: `${label}: ` }).click();
    await this.page.getByRole('dialog').last().getByRole('radio', { name: option }).click();
  }

  /** Presses a button of the topmost sheet or question. */
  answer = (label: string) =>
    this.page.getByRole('dialog').last().getByRole('button', { name: label, exact: true }).click();
}
