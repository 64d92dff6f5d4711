import type { Asset } from '@fam/domain/assets/asset';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { toast } from '@/components/kit/toast';

interface RequestFormProps<Values extends FieldValues, Fields> {
  kind: 'transfer' | 'disposal';
  title: string;
  asset: Asset;
  form: UseFormReturn<Values, unknown, Fields>;
  send: (body: Fields & { assetId: string; version: number }) => Promise<unknown>;
  children: ReactNode;
}

/** Asks for a transfer or a disposal, then returns to the asset, where the request waits. */
export function RequestForm<Values extends FieldValues, Fields>(props: RequestFormProps<Values, Fields>) {
  const { kind, asset, send, ...page } = props;
  const navigation = useNavigation();
  return (
    <FormScreen
      {...page}
      subtitle={`${asset.tag} · ${asset.name}`}
      submitLabel={`Request ${kind}`}
      onSubmit={async (fields) => {
        await send({ ...fields, assetId: asset.id, version: asset.version });
        toast(`The ${kind} is waiting for approval.`);
        navigation.dispatch(StackActions.popTo('AssetDetail', { id: asset.id }));
      }}
    />
  );
}
