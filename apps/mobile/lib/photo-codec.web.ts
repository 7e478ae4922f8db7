import type { OpenPhoto } from './open-photo';

/** The manipulator's browser build resizes pixel by pixel in JavaScript, which freezes the page on a camera's photo. */
export async function decodePhoto(uri: string): Promise<OpenPhoto> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: upright.width,
    height: upright.height,
    async encode({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const drawing = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      // JPEG has no transparency, and would show it as black.
      drawing.fillStyle = 'white';
      drawing.fillRect(0, 0, width, height);
      drawing.imageSmoothingQuality = 'high';
      drawing.drawImage(upright, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      const address = URL.createObjectURL(jpeg);
      return { uri: address, sizeBytes: jpeg.size, discard: () => URL.revokeObjectURL(address) };
    },
    close: () => upright.close(),
  };
}
