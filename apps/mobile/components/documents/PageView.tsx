import type { Printable } from '@fam/domain/documents/html';
import type { ReactNode, Ref } from 'react';

export interface PageViewProps {
  page: Printable;
  title: string;
  fileName: string;
  ref: Ref<{ print: () => void }>;
}

/** A phone has printed each page to a PDF before it is shown, so only the web twin draws anything. */
export const PageView = (_props: PageViewProps): ReactNode => null;
