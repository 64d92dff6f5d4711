import { downloadAttachment } from '@fam/domain/api/attachments';
import type { NewAttachment } from '@fam/domain/attachments/attachment';
import { download } from '../api/call';
import { creationOf } from '../outbox/item';
import { currentDevice } from './current';

/** A photo or document, whether the server has it yet or not. */
export async function attachmentBytes(id: string): Promise<Uint8Array<ArrayBuffer>> {
  const outbox = (await currentDevice())?.outbox;
  const item = outbox?.unsent.find((unsent) => creationOf(unsent)?.key === id);
  if (!outbox || !item) return download(downloadAttachment, { params: { id } });
  const { data } = (await outbox.inputOf(item)).body as NewAttachment;
  return Uint8Array.from(atob(data), (character) => character.charCodeAt(0));
}
