import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Software WebGL, so that the 3D viewer renders without a GPU.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};
