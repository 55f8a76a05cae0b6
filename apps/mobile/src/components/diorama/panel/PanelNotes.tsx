import type { Endpoints } from '@fellglow/core/alignment/shot';
import { isSubjectHidden } from '@fellglow/core/alignment/visibility';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphLabel } from '@/components/alignment/LightLabel';
import { getBuildingsNoticeId } from '@/components/terrain/notices';
import type { LiveBuildings } from '@/hooks/useFeatures';

export function EclipseNotes({ isSunHidden }: { isSunHidden: boolean }) {
  const { t } = useTranslation(['diorama', 'alignment']);
  return (
    <>
      {isSunHidden && (
        <GlyphLabel glyph={EyeOff} tone="red" label={t('alignment:visibility.bodyHidden')} />
      )}
      <GlyphLabel glyph={TriangleAlert} tone="amber" label={t('eclipse.shortWarning')} />
    </>
  );
}

interface DataNoteProps {
  endpoints: Endpoints;
  terrain: Terrain | null;
  buildings: LiveBuildings;
}

/** What the picture leaves out or guesses. */
export const DataNote = memo(function DataNote({ endpoints, terrain, buildings }: DataNoteProps) {
  const { t } = useTranslation(['diorama', 'terrain', 'alignment']);
  if (!terrain) return null;
  const noticeId = getBuildingsNoticeId(buildings);
  const hasGuessedHeights = buildings.buildings.some(({ heightIsGuess }) => heightIsGuess);
  return (
    <>
      {isSubjectHidden(terrain, endpoints) && (
        <GlyphLabel glyph={EyeOff} tone="red" label={t('alignment:visibility.subjectHidden')} />
      )}
      {noticeId && <GlyphLabel glyph={Info} label={t(`terrain:notice.${noticeId}`)} />}
      {hasGuessedHeights && <GlyphLabel glyph={Info} label={t('guessedHeights')} />}
    </>
  );
});
