import type { FactorCode, Quantity } from '@fellglow/core/conditions/codes';
import type { Factor } from '@fellglow/core/conditions/prediction';
import Activity from 'lucide-react-native/icons/activity';
import Clock from 'lucide-react-native/icons/clock';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Compass from 'lucide-react-native/icons/compass';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Haze from 'lucide-react-native/icons/haze';
import Magnet from 'lucide-react-native/icons/magnet';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/components/ui/Icon';

const QUANTITY_GLYPHS: Record<Quantity, Glyph> = {
  percent: Cloudy,
  temperature: Thermometer,
  temperatureChange: Thermometer,
  speed: Wind,
  height: Mountain,
  waveHeight: Waves,
  distance: Eye,
  rain: CloudRain,
  snow: Snowflake,
  degrees: Compass,
  hours: Clock,
  seconds: Clock,
  irradiance: Sun,
  opticalDepth: Haze,
  skyBrightness: Sparkles,
  kp: Magnet,
  ratio: Activity,
};

const FACTOR_GLYPHS: Partial<Record<FactorCode, Glyph>> = {
  lightPath: Sunrise,
  sunHeight: Sun,
  sunOverSkyline: Sunrise,
  moistLayer: Droplets,
  moistAloft: Droplets,
  saturation: Droplets,
  valleyFog: CloudFog,
  showery: CloudRain,
  darkness: Sunset,
  moonlight: Moon,
  activity: Activity,
};

export function getFactorGlyph({ code, quantity }: Factor): Glyph {
  return FACTOR_GLYPHS[code] ?? QUANTITY_GLYPHS[quantity];
}
