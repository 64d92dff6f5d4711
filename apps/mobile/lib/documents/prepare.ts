import type { Printable } from '@fam/domain/documents/html';
import { pagedForWebKit } from '@fam/domain/documents/webkit-pages';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { type DocumentRequest, type OpenDocument, PDF } from './document';
import { scratchFile } from './scratch';

const points = (mm: number) => Math.round((mm / 25.4) * 72);

async function printTo(file: File, page: Printable) {
  const { widthMm, heightMm, marginMm } = page;
  // Android takes its margins from the page's CSS and ignores these; iOS does the reverse.
  const margin = points(marginMm);
  const { uri } = await printToFileAsync({
    html: Platform.OS === 'ios' ? pagedForWebKit(page) : page.html,
    width: points(widthMm),
    height: points(heightMm),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  await new File(uri).move(file);
}

export async function prepareDocument({ fileName, load }: DocumentRequest): Promise<OpenDocument> {
  const content = await load();
  const mediaType = 'html' in content ? PDF : content.mediaType;
  const { file, share, discard } = await scratchFile(fileName, (target) =>
    'html' in content ? printTo(target, content) : target.write(content.bytes),
  );
  return { mediaType, uri: file.uri, share: () => share(mediaType), discard };
}
