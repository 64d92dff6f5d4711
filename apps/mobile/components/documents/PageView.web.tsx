import { PIXELS_PER_MM } from '@fam/domain/documents/html';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import type { PageViewProps } from './PageView';

const GUTTER = 12;
const SCROLLBAR = 16;

/** A page as a sheet of paper. Its frame runs no script; it shares the app's origin only to be measured and printed. */
export function PageView({ page, title, fileName, ref }: PageViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [room, setRoom] = useState(Infinity);
  const [zoomed, setZoomed] = useState(false);
  const width = Math.ceil(page.widthMm * PIXELS_PER_MM);
  const height = Math.max(contentHeight, page.heightMm * PIXELS_PER_MM);
  const fit = Math.min(1, room / width);
  const scale = zoomed ? 1 : fit;

  useImperativeHandle(ref, () => ({
    print() {
      // Chromium names the PDF after the top document, not the frame.
      const appTitle = document.title;
      document.title = fileName.replace(/\.pdf$/, '');
      frame.current?.contentWindow?.print();
      document.title = appTitle;
    },
  }));

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setRoom(layout.width - 2 * GUTTER - SCROLLBAR)}
    >
      <div tabIndex={0} style={{ flex: 1, overflow: 'auto', padding: GUTTER }}>
        <div
          style={{
            width: width * scale,
            height: height * scale,
            margin: '0 auto',
            overflow: 'hidden',
            boxShadow: '0 1px 8px #0003',
          }}
        >
          <iframe
            ref={frame}
            title={title}
            sandbox="allow-same-origin allow-modals"
            srcDoc={page.html}
            onLoad={({ currentTarget }) =>
              setContentHeight(currentTarget.contentDocument?.documentElement.scrollHeight ?? 0)
            }
            style={{
              width,
              height,
              border: 0,
              background: '#fff',
              transform: `scale(${scale})`,
              transformOrigin: '0 0',
            }}
          />
        </div>
      </div>
      {fit < 0.95 && (
        <IconButton
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={zoomed ? 'Fit to width' : 'Show at full size'}
          onPress={() => setZoomed(!zoomed)}
          className="absolute bottom-5 right-5"
        />
      )}
    </View>
  );
}
