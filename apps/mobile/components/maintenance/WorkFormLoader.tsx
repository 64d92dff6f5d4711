import { getAsset } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import type { Task } from '@fam/domain/maintenance/records';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { useRead } from '@/hooks/useRead';
import { useAssetTasks } from '@/hooks/useTasks';

export interface WorkFormProps {
  title: string;
  asset: Asset;
  /** The open task of the plan or order being edited, as it stood when the form opened. */
  task?: Task;
}

interface WorkFormLoaderProps {
  title: string;
  assetId: string;
  /** The plan or order to edit. */
  editedId?: string;
  Form: (props: WorkFormProps) => ReactElement;
}

/** Fetches what a plan's or an order's form starts from. */
export function WorkFormLoader({ title, assetId, editedId, Form }: WorkFormLoaderProps) {
  const asset = useRead(getAsset, { params: { id: assetId } });
  const tasks = useAssetTasks(assetId);
  const [task, keepTask] = useState<Task>();
  const found = tasks.items.find(({ planId, serviceOrderId }) => (planId ?? serviceOrderId) === editedId);
  if (found && !task) keepTask(found);

  if (asset.data && (task || !editedId)) return <Form title={title} asset={asset.data} task={task} />;
  const failed = [asset, tasks].find(({ error }) => error);
  return (
    <Screen title={title} width="narrow">
      {failed ? (
        <ErrorState error={failed.error} onRetry={failed.refetch} />
      ) : asset.isLoading || tasks.isFetching ? (
        <SkeletonCards />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title="This has ended"
          message="It can no longer be changed."
        />
      )}
    </Screen>
  );
}
