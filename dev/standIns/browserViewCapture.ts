import html2canvas from 'html2canvas';

import type { ViewCaptureAdapter } from '@/adapters/viewCapture/viewCaptureAdapter';

const PIXEL_RATIO = 2;

/** html2canvas draws an SVG without the page's fonts, and a shadow on top of its card. */
function replaceUnsupportedStyles(element: HTMLElement): void {
  for (const text of element.querySelectorAll<SVGElement>('text, tspan')) {
    Object.assign(text.style, { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: 600 });
  }
  for (const view of element.querySelectorAll('div')) view.style.boxShadow = 'none';
}

export const browserViewCapture: ViewCaptureAdapter = {
  async capturePng(view) {
    // react-native-web's View is a DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: PIXEL_RATIO,
      logging: false,
      ignoreElements: (other) =>
        document.body.contains(other) && !other.contains(element) && !element.contains(other),
      onclone: (_document, clonedElement) => replaceUnsupportedStyles(clonedElement),
    });
    const response = await fetch(canvas.toDataURL('image/png'));
    return new Uint8Array(await response.arrayBuffer());
  },
};
