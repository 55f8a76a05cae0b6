import type { SpotType } from '@fellglow/core/api/pois';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bridge from 'lucide-react-native/icons/bridge';
import Castle from 'lucide-react-native/icons/castle';
import Droplets from 'lucide-react-native/icons/droplets';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Glyph } from '@/components/ui/Icon';

export const SPOT_GLYPHS: Record<SpotType, Glyph> = {
  viewpoint: Binoculars,
  waterfall: Droplets,
  castle: Castle,
  bridge: Bridge,
  other: MapPin,
};
