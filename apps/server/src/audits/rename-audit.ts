import { closedProblems } from '@fam/domain/audits/marks';
import type { Audit } from '@fam/domain/audits/records';
import { refuseAny } from '@fam/domain/refusal';
import type { Write } from '../writes/write';
import { loadAudit, updateAudit } from './rows';

export async function renameAudit(write: Write, id: string, name: string): Promise<Audit> {
  const audit = await loadAudit(write, id);
  refuseAny(closedProblems(audit));
  if (name === audit.name) return audit;
  await updateAudit(write, { ...audit, name });
  write.record({
    type: 'audit.renamed',
    subject: name,
    before: { name: audit.name },
    after: { auditId: id, name },
  });
  return { ...audit, name };
}
