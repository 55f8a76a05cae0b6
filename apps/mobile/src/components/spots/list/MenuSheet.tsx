import { FormSheet } from '@/components/ui/FormSheet';
import type { Glyph } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { Tone } from '@/components/ui/Text';

interface MenuItem {
  label: string;
  glyph: Glyph;
  tone?: Tone;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** Closes when an item is pressed. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <FormSheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ onPress, ...item }) => (
          <Row
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
