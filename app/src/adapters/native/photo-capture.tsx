import type { PhotoCapture } from '../photo-capture.ts';

export const photoCapture: PhotoCapture = {};
