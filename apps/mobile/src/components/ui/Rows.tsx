import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/formatter';
import { Card, SectionHeader } from './Card';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

/** `RowGroup` draws it between its children. A child that renders several rows adds its own. */
export function RowDivider() {
  return <View className="ml-4 h-px bg-outline" />;
}

interface RowGroupProps {
  title?: string;
  glyph?: Glyph;
  help?: string;
  children: ReactNode;
}

/** A settings-style card of rows with rules between them. */
export function RowGroup({ title, glyph, help, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <View className="mt-1 flex-row items-center gap-1.5">
          {glyph && <Icon glyph={glyph} size={14} />}
          <SectionHeader title={title} className="flex-1" />
        </View>
      )}
      <Card contours="none" className="">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {help !== undefined && (
        <Text variant="meta" tone="quiet" className="px-1">
          {help}
        </Text>
      )}
    </View>
  );
}

interface RowTextProps {
  label: string;
  detail?: string;
  glyph?: Glyph;
  tone?: Tone;
}

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

function RowText({ label, detail, glyph, tone }: RowTextProps) {
  return (
    <>
      {glyph && <Icon glyph={glyph} size={18} tone={tone} />}
      <View className="flex-1">
        <Text variant="rowTitle" weight="medium" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="meta" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends RowTextProps {
  value?: string;
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

export function Row({ value, onPress, disabled, testID, ...text }: RowProps) {
  const content = (
    <>
      <RowText {...text} />
      {value !== undefined && (
        <Text tone="quiet" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} className={ROW_CLASS}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={joinFacts(text.label, text.detail, value)}
      className={ROW_CLASS}
      {...{ onPress, disabled, testID }}
    >
      {content}
      <Icon glyph={ChevronRight} size={18} />
    </Touchable>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Drawn by the app, since the system's switch ignores the red theme and is under 44 points high. */
export function Switch({
  label,
  isOn,
  onChange,
  className = 'justify-center',
  children,
}: SwitchProps & { className?: string; children?: ReactNode }) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      className={className}
    >
      {children}
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-green-fill' : 'items-start bg-inactive'}`}
      >
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, ...text }: RowTextProps & SwitchProps) {
  return (
    <Switch
      label={joinFacts(text.label, text.detail)}
      isOn={isOn}
      onChange={onChange}
      className={ROW_CLASS}
    >
      <RowText {...text} />
    </Switch>
  );
}
