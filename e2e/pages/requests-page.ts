import { AssetDetailPage } from './asset-detail-page';

/** Transfers and disposals, on an asset's page or in Approvals. */
export class RequestsPage extends AssetDetailPage {
  requests = this.part('request');
  stays = this.part('location-history').getByRole('listitem');

  verdict = (verdict: 'Approve' | 'Reject', tag: string) =>
    this.button(new RegExp(`^${verdict} \\w+ of ${tag}$`));
  show = (status: string) => this.page.getByRole('radio', { name: status }).click();
}
