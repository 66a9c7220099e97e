import { useEffect, useEffectEvent, useRef } from 'react';
import { useModelPage } from '../../../model-viewer/useModelPage';
import type { ModelViewProps } from '../../../src/device/viewers';

/** The page that phones show in a WebView, in an iframe. */
export function ModelView(props: ModelViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const receive = useModelPage(props, message =>
    frame.current?.contentWindow?.postMessage(message),
  );

  const onMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frame.current?.contentWindow) {
      receive(event.data);
    }
  });

  useEffect(() => {
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, []);

  return (
    <iframe
      ref={frame}
      title={props.label}
      src="/model-viewer/index.html"
      style={{ flex: 1, border: 0 }}
    />
  );
}
