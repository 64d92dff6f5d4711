import { AppPage } from '../support/app-page';

export class AssetFormPage extends AppPage {
  preview = this.page.getByTestId('value-preview');

  /** Chooses the entries that a test company starts with. */
  async place({ category = 'Machinery', location = 'Plant', department = 'Production' } = {}) {
    await this.pick('Category', category);
    await this.pick('Location', location);
    await this.pick('Department', department);
  }

  unfold = (title: 'More details' | 'Opening balance') => this.row(title).click();
  save = () => this.button(/^Save (asset|changes)$/).click();
}
