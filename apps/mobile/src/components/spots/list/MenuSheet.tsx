import { FormSheet } from '@/components/ui/FormSheet';
import type { Glyph } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { Tone } from '@/components/ui/Text';

export interface MenuItem {
  label: string;
  glyph: Glyph;
  tone?: Tone;
  /** For an item that opens a system sheet, which iOS cannot present from a closing modal. */
  keepsOpen?: boolean;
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
        {items.map(({ onPress, keepsOpen, ...item }) => (
          <Row
            key={item.label}
            {...item}
            onPress={() => {
              if (!keepsOpen) onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
