import { AppPage } from '../support/app-page';

export class AuditPage extends AppPage {
  line = (tag: string) => this.page.getByTestId(`line-${tag}`);
  box = (label: string, tag: string) =>
    this.page.getByRole('checkbox', { name: `${label}: ${tag}`, exact: true });

  async start(name: string, location: string) {
    await this.button('New audit').click();
    await this.fill({ Name: name });
    await this.page.getByRole('button', { name: 'Locations: ' }).click();
    await this.page.getByRole('checkbox', { name: location }).click();
    await this.answer('Done');
    await this.button('Open audit').click();
  }

  /** As a handheld scanner enters it. */
  async scan(tag: string) {
    await this.field('Or type the tag').fill(tag);
    await this.field('Or type the tag').press('Enter');
  }
}
