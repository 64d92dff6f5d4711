import type { Task } from '@fam/domain/maintenance/records';
import type { Member } from '@fam/domain/people/records';
import { problemIf, refuseAny } from '@fam/domain/refusal';
import { can } from '@fam/domain/roles';
import { findOwned } from '../db/owned';
import type { Write } from '../writes/write';
import { saveTasks } from './save-tasks';
import { editedEvent, recordWork } from './task-events';
import { readTasks, selectOpenTasks } from './task-queries';

const canTakeTasks = ({ role, status }: Pick<Member, 'role' | 'status'>) =>
  status !== 'removed' && can(role, 'doTasks');

export async function checkAssignee(write: Write, assigneeId: string | null | undefined): Promise<void> {
  if (!assigneeId) return;
  const member = await findOwned(write, 'members', assigneeId, 'assigneeId');
  const message = `${member.email} cannot be given tasks. Choose a current technician, manager or administrator.`;
  refuseAny(problemIf(!canTakeTasks(member), 'assigneeId', message));
}

/**
 * Call with a member as they stand after a removal or a change of role. If they can no longer do tasks,
 * their open ones become unassigned, with the plans and orders behind them, and so alert the managers.
 */
export async function releaseTasks(write: Write, member: Pick<Member, 'id' | 'email' | 'role' | 'status'>) {
  if (canTakeTasks(member)) return;
  const tasks = await readTasks(write, selectOpenTasks(write).where('tasks.assigneeId', '=', member.id));
  await saveTasks(
    write,
    tasks,
    tasks.map((task): Task => ({ ...task, assigneeId: null })),
  );
  const before = { assigneeId: member.id, assignee: member.email };
  for (const task of tasks)
    recordWork(write, editedEvent(task), task, { assigneeId: null, assignee: null }, before);
}
