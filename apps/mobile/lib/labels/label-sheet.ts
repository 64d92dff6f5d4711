import type { Asset } from '@fam/domain/assets/asset';
import { html, type Printable, printable, trusted } from '@fam/domain/documents/html';
import { toString as drawCode } from 'qrcode';

export type Labelled = Pick<Asset, 'tag' | 'name'>;

const PER_PAGE = 24;

// A4 label paper of 3 by 8, each label 63.5 by 33.9 mm, with 2.5 mm between the columns.
const CSS = `
  .page { display: grid; grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 33.9mm; column-gap: 2.5mm;
    justify-content: center; align-content: start; height: 290mm; padding-top: 12.9mm; }
  .page + .page { break-before: page; }
  .label { display: flex; align-items: center; padding: 2mm 3mm 2mm 1.5mm; overflow: hidden; color: #000; }
  .label svg { flex: none; width: 28mm; height: 28mm; }
  .words { min-width: 0; overflow-wrap: anywhere; }
  .tag { font-size: 13pt; font-weight: 800; line-height: 1.15; }
  .tag.long { font-size: 9pt; }
  .name, .owner { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; margin-top: 1mm; }
  .name { font-size: 8pt; line-height: 1.2; -webkit-line-clamp: 3; }
  .owner { font-size: 6.5pt; color: #444; -webkit-line-clamp: 1; }
  @media screen { .label { outline: 0.2mm dashed #ccd3da; outline-offset: -0.6mm; border-radius: 3mm; } }`;

async function labelOf({ tag, name }: Labelled, owner: string) {
  // The code holds the tag alone, so any scanner reads it and a label outlives a change of server.
  // Level Q still reads with a quarter of it scratched off.
  const code = await drawCode(tag, { type: 'svg', errorCorrectionLevel: 'Q', margin: 3 });
  return html`<div class="label">
    ${trusted(code)}
    <div class="words">
      <div class="tag ${tag.length > 10 && 'long'}">${tag}</div>
      <div class="name">${name}</div>
      <div class="owner">${owner}</div>
    </div>
  </div>`;
}

/** Pages of QR labels, each with the tag, the asset's name and the organization's. */
export async function labelSheet(assets: readonly Labelled[], owner: string): Promise<Printable> {
  const pages = [];
  for (let first = 0; first < assets.length; first += PER_PAGE) {
    const labels = assets.slice(first, first + PER_PAGE).map((asset) => labelOf(asset, owner));
    pages.push(html`<div class="page">${await Promise.all(labels)}</div>`);
    // Lets the screen draw between pages.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return printable({ title: 'Asset labels', css: CSS, body: html`${pages}`, marginMm: 0 });
}
