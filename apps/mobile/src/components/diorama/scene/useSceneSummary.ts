import type { Shot } from '@fellglow/core/alignment/shot';
import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { DioramaView } from '@fellglow/core/diorama/view';
import type { Direction } from '@fellglow/core/sky/direction';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** The picture in words, for screen readers. */
export function useSceneSummary(
  { mode, orbit }: DioramaView,
  shot: Shot,
  moment: SkyMoment,
): string {
  const { t } = useTranslation('diorama');
  const format = useFormat();
  const formatDirection = ({ azimuthDeg, elevationDeg }: Direction) => ({
    azimuth: format.azimuth(azimuthDeg, 1),
    elevation: format.degrees(elevationDeg, 1),
  });
  const viewText =
    mode === 'orbit'
      ? t('summary.orbit', {
          diameter: format.distance(orbit.diameterM / 1000),
          azimuth: format.azimuth(orbit.azimuthDeg),
        })
      : t('summary.lens', {
          focalLength: format.focalLength(shot.camera.focalMm),
          ...formatDirection(shot.aim),
        });
  const litPercent = format.percent(100 * moment.moonLitFraction);
  return [
    viewText,
    t('summary.sun', formatDirection(moment.sun)),
    t('summary.moon', { ...formatDirection(moment.moon), percent: litPercent }),
  ].join(' ');
}
