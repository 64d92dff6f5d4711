import { readFile } from 'node:fs/promises';
import { AppPage } from '../support/app-page';

/** The Reports tab, a report, and the document viewer. */
export class ReportsPage extends AppPage {
  private shown = (testId: string | RegExp) => this.page.getByTestId(testId).filter({ visible: true });

  indicator = (label: string) => this.shown(new RegExp(`^stat-${label}`));
  section = (name: 'trend' | 'attention' | 'month-end' | `by${string}`) => this.shown(name);
  chart = this.page.getByRole('slider');
  trendValue = this.shown('trend-value');
  headline = this.shown('headline');
  /** The page in the document viewer. */
  document = this.page.frameLocator('iframe').locator('html');

  choose = (option: string) => this.page.getByRole('radio', { name: option, exact: true }).click();
  openReport = (title: string) => this.row(title).click();
  back = () => this.button('Back').click();

  async asOf(day: string) {
    await this.button(/^As of: /).click();
    await this.field('Any date').fill(day);
    await this.answer('Show this date');
  }

  async documentHtml() {
    return (await this.page.locator('iframe').getAttribute('srcdoc')) ?? '';
  }

  async download(button: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.button(button).click()]);
    const text = await readFile(await download.path(), 'utf8');
    return { name: download.suggestedFilename(), lines: text.trimEnd().split(/\r?\n/) };
  }
}
