import { useState } from 'react';
import { View } from 'react-native';
import { FIRST_DATE, LAST_DATE, type DatePickerProps } from './datePickerProps';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

/** The browser's own date input lies unseen over the app's look. */
export function DatePicker({
  label,
  value,
  onChange,
  frameClassName = '',
  className = '',
  children,
}: DatePickerProps) {
  // A year that is being typed passes through 0002, 0020 and 0202.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <View className={`min-h-11 min-w-11 focus-within:opacity-70 ${frameClassName}`}>
      <View className={`grow ${className}`}>{children}</View>
      <input
        type="date"
        aria-label={label}
        style={COVER}
        value={unfinished ?? value}
        min={FIRST_DATE}
        max={LAST_DATE}
        required
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onBlur={() => setUnfinished(null)}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
      />
    </View>
  );
}
