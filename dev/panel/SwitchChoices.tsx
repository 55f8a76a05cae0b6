import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { useSwitches, type Switches } from '../standIns/switches';

interface SwitchChoicesProps<Name extends keyof Switches> {
  title: string;
  name: Name;
  values: readonly Switches[Name][];
  onChange?(value: Switches[Name]): void;
}

function formatValue(value: unknown): string {
  return value && typeof value === 'object' ? Object.values(value).join(', ') : String(value);
}

/** One switch, with a chip for each of its values. */
export function SwitchChoices<Name extends keyof Switches>({
  title,
  name,
  values,
  onChange,
}: SwitchChoicesProps<Name>) {
  const currentLabel = useSwitches((switches) => formatValue(switches[name]));
  const labels = values.map(formatValue);

  function selectValue(index: number) {
    useSwitches.setState({ [name]: values[index] });
    onChange?.(values[index]);
  }

  return (
    <View>
      <SectionHeader title={title} />
      <ChoiceChips
        label={title}
        choices={labels.map((label, index) => ({ label, value: index }))}
        value={labels.indexOf(currentLabel)}
        onChange={selectValue}
      />
    </View>
  );
}
