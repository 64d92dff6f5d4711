import { AppPage } from '../support/app-page';

/** Locations, Departments, Categories and Providers. */
export class ListsPage extends AppPage {
  location = (name: string) => this.page.getByTestId(`location-${name}`);
  edit = (name: string) => this.button(`Edit ${name}`).click();
  show = (view: 'Current' | 'Archived') => this.page.getByRole('radio', { name: view }).click();

  async remove(noun: string, name: string) {
    await this.edit(name);
    await this.answer(`Remove ${noun}`);
    await this.answer('Remove');
  }
}
