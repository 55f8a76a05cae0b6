import { frameSizeMm, type Camera } from '../../camera/lens';
import { clamp } from '../../math/scalar';
import { createCentredRect, type ScreenRect, type ScreenSize } from './screen';

/** The 35 mm equivalent of a typical main camera. expo-camera reports no field of view. */
export const DEFAULT_PHONE_FOCAL_MM = 26;
const MIN_PHONE_FOCAL_MM = 12;
const MAX_PHONE_FOCAL_MM = 60;
/** An upright 4:3 sensor with the diagonal of a 36 × 24 mm frame. */
const PHONE_SENSOR = { widthMm: 25.96, heightMm: 34.61 };
const LENS_FRAME_MARGIN_PX = 16;

export interface Viewport extends ScreenSize {
  /** The pinhole focal length. The optical axis passes through the viewport's centre. */
  focalPx: number;
  /** The whole camera image. It extends beyond the viewport where the preview is cropped. */
  preview: ScreenRect;
  lensFrame: ScreenRect | null;
}

export function scalePhoneFocalMm(phoneFocalMm: number, scale: number): number {
  return clamp(phoneFocalMm * scale, MIN_PHONE_FOCAL_MM, MAX_PHONE_FOCAL_MM);
}

/** A sensor's image on a plane at unit distance. */
function getUnitImageSize(sensor: typeof PHONE_SENSOR, focalMm: number): ScreenSize {
  return { width: sensor.widthMm / focalMm, height: sensor.heightMm / focalMm };
}

/** The preview covers `size`, unless it has to shrink for the frame of `lens` to fit. */
export function createViewport(
  size: ScreenSize,
  phoneFocalMm: number,
  lens: Camera | null,
): Viewport {
  const { width, height } = size;
  const phoneImage = getUnitImageSize(PHONE_SENSOR, phoneFocalMm);
  const lensImage = lens && getUnitImageSize(frameSizeMm(lens), lens.focalMm);
  const coverFocalPx = Math.max(width / phoneImage.width, height / phoneImage.height);
  const focalPx = lensImage
    ? Math.min(
        coverFocalPx,
        (width - 2 * LENS_FRAME_MARGIN_PX) / lensImage.width,
        (height - 2 * LENS_FRAME_MARGIN_PX) / lensImage.height,
      )
    : coverFocalPx;

  const projectImage = (image: ScreenSize) =>
    createCentredRect(
      { x: width / 2, y: height / 2 },
      { width: image.width * focalPx, height: image.height * focalPx },
    );
  return {
    width,
    height,
    focalPx,
    preview: projectImage(phoneImage),
    lensFrame: lensImage && projectImage(lensImage),
  };
}
