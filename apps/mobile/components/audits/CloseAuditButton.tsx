import type { Audit } from '@fam/domain/audits/records';
import { counted } from '@fam/domain/text';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { useAction } from '@/hooks/useAction';
import { auditBeforeClosing, finishAudit } from '@/hooks/useAudits';
import { useOnline } from '@/hooks/useSync';

const consequences = ({ counts: { unchecked } }: Audit) =>
  [
    unchecked > 0
      ? `${counted(unchecked, 'unchecked asset')} will be marked missing.`
      : 'Every asset has been checked.',
    'Recorded conditions go on the assets, and the report can no longer change.',
    'Other devices may hold marks that they have not sent; those will be refused.',
  ].join('\n\n');

export function CloseAuditButton({ id, onClosed }: { id: string; onClosed: () => void }) {
  const { busy, run } = useAction();
  async function close() {
    const message = consequences(await auditBeforeClosing(id));
    if (
      !(await confirm({
        title: 'Close this audit?',
        message,
        confirmLabel: 'Close audit',
        destructive: true,
      }))
    )
      return;
    await finishAudit(id);
    onClosed();
  }
  return (
    <Button
      label="Close audit"
      variant="secondary"
      className="grow px-3"
      loading={busy}
      disabled={!useOnline()}
      onPress={() => run(close)}
    />
  );
}
