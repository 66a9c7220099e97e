import { useImperativeHandle } from 'react';
import type { ModelHandle, ModelViewProps } from '../src/device/viewers';

/** What the app and page/viewer.js say to each other, as JSON. */
type Command = { type: 'show'; uri: string; label: string } | { type: keyof ModelHandle };
type Report = { type: 'ready' | 'load' | 'error' } | { type: 'progress'; fraction: number };

/** The app's side of the talk with the page. Pass each of the page's messages to the result. */
export function useModelPage(view: ModelViewProps, postToPage: (message: string) => void) {
  const send = (command: Command) => postToPage(JSON.stringify(command));

  useImperativeHandle(view.ref, () => ({
    zoomIn: () => send({ type: 'zoomIn' }),
    zoomOut: () => send({ type: 'zoomOut' }),
    rotate: () => send({ type: 'rotate' }),
    reset: () => send({ type: 'reset' }),
  }));

  return function receive(message: string) {
    const report: Report = JSON.parse(message);
    switch (report.type) {
      case 'ready':
        return send({ type: 'show', uri: view.uri, label: view.label });
      case 'progress':
        return view.onProgress(report.fraction);
      case 'load':
        return view.onLoad();
      case 'error':
        return view.onError();
    }
  };
}
