import { fileURLToPath } from 'node:url';
import { AppPage } from '../support/app-page';

export const sampleFile = (name: string) =>
  fileURLToPath(new URL(`../../packages/domain/src/csv/fixtures/${name}`, import.meta.url));

export class ImportPage extends AppPage {
  readonly rowErrors = this.page.getByTestId('row-error');
  readonly firstAssets = this.page.getByTestId('first-assets');
  readonly totalCost = this.page.getByTestId('stat-Total cost');
  mapping = (field: string) => this.page.getByTestId(`mapping-${field}`).getByRole('button');
  choice = (name: string) => this.page.getByRole('radio', { name });

  async choose(file: string | { name: string; mimeType: string; buffer: Buffer }) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Choose a CSV file').click();
    await (await chooser).setFiles(file);
  }
}
