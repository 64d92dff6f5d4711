import { AssetDetailPage } from './asset-detail-page';

export class AttachmentsPage extends AssetDetailPage {
  section = this.part('attachments');
  picture = this.part('asset-picture').locator('img');

  async attach(button: string, ...files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (await chooser).setFiles(files);
  }

  /** A picture drawn by the browser, standing in for a camera's. */
  async photo(name: string, width: number, height: number) {
    const dataUri = await this.page.evaluate(
      (size) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const pen = canvas.getContext('2d');
        for (let x = 0; x < size.width; x += 50) {
          pen.fillStyle = `hsl(${x / 10} 60% 50%)`;
          pen.fillRect(x, 0, 50, size.height);
        }
        return canvas.toDataURL('image/png');
      },
      { width, height },
    );
    return { name, mimeType: 'image/png', buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
  }
}
