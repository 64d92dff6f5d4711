import { useEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { EmptyState } from '@/components/kit/EmptyState';
import { heldRequest, releaseRequest } from '@/lib/documents/requests';

export function DocumentViewerScreen({ route, navigation }: ScreenProps<'DocumentViewer'>) {
  const key = route.params?.request;
  const [request] = useState(() => heldRequest(key));
  useEffect(() => () => releaseRequest(key), [key]);

  return request ? (
    <DocumentViewer request={request} onClose={navigation.goBack} />
  ) : (
    <EmptyState
      icon="document-outline"
      title="This document is closed"
      message="Open it again from its report or asset."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
