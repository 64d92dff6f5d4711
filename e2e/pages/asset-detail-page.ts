import { PagedPage } from './paged-page';

export class AssetDetailPage extends PagedPage {
  /** A part of the record in front, by its test id. */
  part = (id: string) => this.page.getByTestId(id).filter({ visible: true });

  /** Holds the name, the status and the pending-sync mark. */
  hero = this.part('asset-hero');
  name = this.part('asset-name');
  bookValue = this.hero.getByTestId('book-value');
  place = this.part('asset-place');
  condition = this.part('asset-condition');
  lastReading = this.part('asset-usage');
  timeline = this.part('timeline');
  events = this.timeline.getByTestId('event');
  readings = this.part('reading');

  /** Presses a tile, such as "Transfer" or "Scrap/Dispose". */
  act = (label: string) => this.button(label).click();

  /** Opens or closes a section card. */
  toggle = (title: string) => this.row(title).click();

  async more(action: 'Print label' | 'Duplicate' | 'Delete') {
    await this.button('More actions').click();
    await this.dialog('More actions').getByRole('button', { name: action }).click();
  }

  async logUsage(reading: string, fields: Record<string, string> = {}) {
    await this.act('Log usage');
    await this.fill({ Reading: reading, ...fields });
    await this.answer('Save reading');
  }

  async recordCondition(condition: string, note?: string) {
    await this.condition.click();
    if (note) await this.fill({ Note: note });
    await this.dialog('Record condition').getByText(condition, { exact: true }).click();
  }
}
