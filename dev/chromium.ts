import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    // Without the browser's own windows, a page opens in half the time.
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium'),
  args: [
    // Software WebGL, so that the 3D viewer renders without a GPU.
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    // Everything else is several times cheaper to draw without the emulated GPU.
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
    // Phones lay text out without hinting.
    '--font-render-hinting=none',
  ],
};
