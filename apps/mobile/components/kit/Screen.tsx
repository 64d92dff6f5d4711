import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { PageFrame, type PageProps, PageTitle, useContentStyle, usePullToRefresh } from './page';

interface ScreenProps extends PageProps {
  children?: ReactNode;
  onRefresh?: () => unknown;
  /** False for content that fills the screen itself, such as a camera or a document. */
  scroll?: boolean;
  ref?: Ref<ScrollView>;
}

/** A titled page whose children stand 16 points apart. */
export function Screen({ children, onRefresh, scroll = true, ref, ...page }: ScreenProps) {
  const style = { ...useContentStyle(page), gap: 16 };
  const refreshControl = usePullToRefresh(onRefresh);
  const content = (
    <>
      <PageTitle {...page} />
      {children}
    </>
  );
  return (
    <PageFrame {...page}>
      {scroll ? (
        <ScrollView
          ref={ref}
          tabIndex={0}
          contentContainerStyle={style}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[style, { flex: 1 }]}>{content}</View>
      )}
    </PageFrame>
  );
}
