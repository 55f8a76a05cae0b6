import { Text } from '@/components/ui/Text';
import paragraphs from '../../../assets/map/waterLicence.json';

/** The LGPL requires its text to accompany the data. Licences are not translated. */
export default function WaterLicenceText() {
  return paragraphs.map((paragraph, index) => (
    <Text key={index} variant="meta" selectable>
      {paragraph}
    </Text>
  ));
}
