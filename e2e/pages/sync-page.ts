import { expect } from '@playwright/test';
import { AppPage } from '../support/app-page';
import { AssetDetailPage } from './asset-detail-page';
import { AssetFormPage } from './asset-form-page';

/** The strip at the top, the Unsent changes screen, and the connection itself. */
export class SyncPage extends AppPage {
  strip = this.page.getByTestId('offline-strip');
  changes = this.page.getByTestId('unsent-change').filter({ visible: true });

  side = (field: string, side: 'Theirs' | 'Mine') =>
    this.page.getByRole('radiogroup', { name: field, exact: true }).getByRole('radio', { name: side });

  /** For a page opened at "unsent": waits for the whole copy, and goes back to the Assets tab. */
  async waitForCopy() {
    await expect(this.text('Ready to work offline', true)).toBeVisible();
    await this.button('Back').click();
  }

  /** Waits until the service worker has the app's files and serves this page. */
  waitForInstall = () => this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  async goOffline() {
    await this.page.context().setOffline(true);
    await expect(this.strip).toContainText('Offline');
  }

  goOnline = () => this.page.context().setOffline(false);

  async reconnectAndSend() {
    await this.goOnline();
    await expect(this.strip).toBeHidden();
  }

  /** Edits the asset whose record is in front. */
  async editAsset(fields: Record<string, string>) {
    await this.tryEdit(fields);
    await expect(this.heading('Edit asset')).toBeHidden();
  }

  /** The same, for a save that leaves the form open. */
  async tryEdit(fields: Record<string, string>) {
    const form = new AssetFormPage(this.page);
    await new AssetDetailPage(this.page).act('Edit');
    await form.fill(fields);
    await form.save();
  }
}
