import { blobFile } from './blob-file';
import type { DocumentRequest, OpenDocument } from './document';

export async function prepareDocument({ fileName, load }: DocumentRequest): Promise<OpenDocument> {
  const content = await load();
  return 'html' in content ? { page: content } : blobFile(fileName, content);
}
