import { EmptyState } from '@/components/kit/EmptyState';
import type { PdfViewProps } from './PdfView';

/** The browser's own PDF viewer, which refuses to run in a sandboxed frame. */
export const PdfView = ({ uri, title }: PdfViewProps) =>
  navigator.pdfViewerEnabled ? (
    <iframe title={title} src={uri} style={{ flex: 1, border: 0 }} />
  ) : (
    <EmptyState
      icon="document-outline"
      title="This browser cannot show PDFs"
      message="Download the file to read it."
    />
  );
