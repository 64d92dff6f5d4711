import { PagedPage } from './paged-page';

export class AssetListPage extends PagedPage {
  rows = this.page.getByTestId('asset-row').filter({ visible: true });
  /** The count and total value under the title. */
  totals = this.text(/^[\d,]+ (assets?|held) · /);

  /** The row that holds a tag or a name. */
  asset = (text: string) => this.rows.filter({ hasText: text });
  open = (text: string) => this.asset(text).click();
  search = (text: string) => this.field('Search tag, name or serial').fill(text);
  add = () => this.button(/^Add (first )?asset$/).click();
}
