import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/device/viewers';
import { colors } from '../../../src/styles/colors';
import { spacing } from '../../../src/styles/spacing';

const PAGE_WIDTH_PIXELS = 800;

async function drawPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const opening = getDocument(uri);
  try {
    const pdf = await opening.promise;
    const canvases = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      canvas.style.cssText = `display: block; width: 100%; margin-bottom: ${spacing.small}px`;
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await opening.destroy();
  }
}

/** Draws with PDF.js, because headless Chromium has no PDF viewer of its own. */
export function PdfView({ uri, onPage, onError }: PdfViewProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);
  const show = useEffectEvent((pages: HTMLCanvasElement[]) => {
    scroller.current?.replaceChildren(...pages);
    onPage({ number: 1, total: pages.length });
  });

  useEffect(() => {
    let isWanted = true;
    drawPages(uri).then(
      pages => isWanted && show(pages),
      () => isWanted && fail(),
    );
    return () => {
      isWanted = false;
    };
  }, [uri]);

  function reportPage({ currentTarget }: UIEvent) {
    const { scrollTop, clientHeight, scrollHeight, childElementCount: total } = currentTarget;
    const middle = scrollTop + clientHeight / 2;
    onPage({ number: Math.ceil((middle / scrollHeight) * total), total });
  }

  return <div ref={scroller} onScroll={reportPage} style={scrollerStyle} />;
}

const scrollerStyle = { flex: '1 1 0', overflow: 'auto', background: colors.primaryTint };
