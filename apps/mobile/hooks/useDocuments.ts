import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { DocumentRequest, OpenDocument } from '@/lib/documents/document';
import { prepareDocument } from '@/lib/documents/prepare';
import { holdRequest } from '@/lib/documents/requests';

export function useDocuments() {
  const navigation = useNavigation();
  /** Opens the viewer at once; it waits for the document and shows a failure itself. */
  const openDocument = (request: DocumentRequest) =>
    navigation.navigate('DocumentViewer', { request: holdRequest(request) });
  return { openDocument };
}

/** A request's document, whose readable copy lasts only while the caller is mounted. */
export function usePreparedDocument(request: DocumentRequest) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ document?: OpenDocument; error?: unknown }>({});

  useEffect(() => {
    let wanted = true;
    const prepared = prepareDocument(request).then(
      (document) => ({ document }),
      (error: unknown) => ({ document: undefined, error }),
    );
    void prepared.then((result) => wanted && setOutcome(result));
    return () => {
      wanted = false;
      void prepared.then(({ document }) => document && 'discard' in document && document.discard());
    };
  }, [request, attempt]);

  return {
    ...outcome,
    fail: (error: unknown) => setOutcome((before) => ({ ...before, error })),
    retry: () => {
      setOutcome({});
      setAttempt(attempt + 1);
    },
  };
}
