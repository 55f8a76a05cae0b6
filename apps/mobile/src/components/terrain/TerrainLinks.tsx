import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Compass from 'lucide-react-native/icons/compass';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { sharedTime } from '@/store/sharedTime';
import { links } from '@/utils/links';

const TERRAIN_SCREENS = [
  { id: 'shadows', glyph: SunDim },
  { id: 'horizon', glyph: Compass },
  { id: 'diorama', glyph: Box },
] as const;

type TerrainScreenId = (typeof TERRAIN_SCREENS)[number]['id'];

interface TerrainLinksProps extends Pick<ComponentProps<typeof IconButton>, 'kind'> {
  current: TerrainScreenId;
  place: Place;
}

/** Buttons to the other two terrain screens. They replace the route, so Back leaves all three. */
export function TerrainLinks({ current, place, kind }: TerrainLinksProps) {
  const { t } = useTranslation('terrain');
  function openScreen(id: TerrainScreenId) {
    router.replace(links[id](place, sharedTime.getState().chosenMs ?? undefined));
  }
  return TERRAIN_SCREENS.filter(({ id }) => id !== current).map(({ id, glyph }) => (
    <IconButton
      key={id}
      kind={kind}
      glyph={glyph}
      label={t(`screen.${id}`)}
      onPress={() => openScreen(id)}
    />
  ));
}
