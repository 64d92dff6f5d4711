import { auditMark } from '@fam/domain/audits/marks';
import type { Audit, AuditLine } from '@fam/domain/audits/records';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import type { Tone } from '@/components/kit/tones';
import { Scanner } from '@/components/scanning/Scanner';
import { markTagFound, useLineOf } from '@/hooks/useAudits';
import { messageOf } from '@/lib/errors';
import { tally } from './AuditProgress';

interface Word {
  tone: Tone;
  message: string;
  /** The tag of a mark that waits on the device, whose outcome the device's own copy then tells. */
  waiting?: string;
}

const PROMPT: Word = {
  tone: 'neutral',
  message: 'Scan each tag you see. One that is not on the list is added as unexpected.',
};

function wordOn(line: AuditLine): Word {
  if (line.result === 'found') return { tone: 'good', message: `Found ${line.tag}, ${line.name}.` };
  if (line.result === 'not_counted')
    return { tone: 'info', message: `${line.tag} was seen, but this audit does not count it.` };
  const why = line.assetId ? `belongs in ${line.location}` : 'is not in the register';
  return { tone: 'warning', message: `Unexpected: ${line.tag} ${why}.` };
}

/** Stays open from one tag to the next. */
export function ScanSheet({ audit, onClose }: { audit: Audit; onClose: () => void }) {
  const [word, setWord] = useState(PROMPT);
  const waitingLine = useLineOf(audit.id, word.waiting);
  const { tone, message } = waitingLine?.seenAt ? wordOn(waitingLine) : word;
  function record(tag: string) {
    const fault = auditMark.safeParse({ tag }).error?.issues[0];
    if (fault) return setWord({ tone: 'danger', message: `That code is not an asset tag. ${fault.message}` });
    setWord({ tone: 'neutral', message: `Recording ${tag}…` });
    void markTagFound(audit.id, tag).then(
      (line) =>
        setWord(
          line ? wordOn(line) : { tone: 'good', message: `${tag} is recorded on this device.`, waiting: tag },
        ),
      (error: unknown) =>
        setWord({ tone: 'danger', message: `${tag} was not recorded. ${messageOf(error)}` }),
    );
  }
  return (
    <Sheet
      title="Scan or add a tag"
      subtitle={tally(audit.counts)}
      onClose={onClose}
      header={<Notice tone={tone} message={message} />}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <Scanner onScan={record} />
    </Sheet>
  );
}
