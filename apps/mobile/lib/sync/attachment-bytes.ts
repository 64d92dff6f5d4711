import { downloadAttachment } from '@fam/domain/api/attachments';
import { download } from '@/lib/api/call';

/** A photo or document, whether the server has it yet or not. */
export const attachmentBytes = (id: string) => download(downloadAttachment, { params: { id } });
