import type { ListedError } from '@fam/domain/csv/reader';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import type { PageProps } from '@/components/kit/page';
import { PagedList } from '@/components/kit/PagedList';
import { Text } from '@/components/kit/Text';

const keyOf = ({ row }: ListedError) => String(row);

const renderError = ({ row, column, message }: ListedError) => (
  <Card testID="row-error" className="gap-0.5 py-3">
    <Text variant="strong" tone="danger">
      Row {row}
      {column === null ? '' : `, column “${column}”`}
    </Text>
    <Text selectable>{message}</Text>
  </Card>
);

/** A page that ends in the rows that an import skips, of which there may be thousands. */
export function SkippedRowsPage({
  errors,
  children,
  ...page
}: PageProps & { errors: ListedError[]; children: ReactNode }) {
  return (
    <PagedList
      {...page}
      items={errors}
      keyOf={keyOf}
      renderItem={renderError}
      gap={8}
      empty={<View />}
      header={children}
    />
  );
}
