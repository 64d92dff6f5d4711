import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/kit/Card';
import { SavedAt } from '@/components/sync/SavedAt';
import type { ReadState } from '@/hooks/useRead';
import { SectionState } from './SectionState';

interface SectionRowsProps {
  read: ReadState;
  empty: string;
  /** False for rows that join themselves up. */
  divided?: boolean;
  children: ReactElement[];
}

/** The rows of a section card between hairlines, or the reason why there are none. */
export function SectionRows({ read, empty, divided = true, children }: SectionRowsProps) {
  return (
    <>
      <View>
        {children.length === 0 && <SectionState read={read} empty={empty} />}
        {children.map((row, index) => (
          <Fragment key={row.key}>
            {divided && index > 0 && <Divider className="my-2.5" />}
            {row}
          </Fragment>
        ))}
      </View>
      <SavedAt at={read.savedAt} />
    </>
  );
}
