import { AppPage } from '../support/app-page';

/** The Tasks tab, a task's screen, and the work sections of an asset's record. */
export class TasksPage extends AppPage {
  private part = (id: string) => this.page.getByTestId(id).filter({ visible: true });

  tasks = this.part('task');
  summary = this.part('task-summary');
  workDone = this.part('work-done');
  tabBadge = this.part('tasks-badge');

  task = (title: string) => this.tasks.filter({ hasText: title });
  group = (name: 'overdue' | 'thisWeek' | 'later') => this.part(`group-${name}`);

  async complete(fields: Record<string, string> = {}) {
    await this.fill(fields);
    await this.button('Complete task').click();
  }
}
