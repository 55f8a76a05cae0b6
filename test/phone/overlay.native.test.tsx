import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Overlay';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);

function Layer({ name, children, ...handlers }) {
  return (
    <Overlay label={name} className="" onClose={() => {}} {...handlers}>
      <Text>{name}</Text>
      {children}
    </Overlay>
  );
}

function renderNestedLayers(dialogProps) {
  render(
    <Layer name="Sheet">
      <Layer name="Dialog" {...dialogProps} />
    </Layer>,
    { wrapper },
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
});

test('a nested overlay shares the native modal', () => {
  renderNestedLayers();
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a covered overlay is hidden from screen readers', () => {
  renderNestedLayers();
  expect(screen.getByText('Sheet', { includeHiddenElements: true })).not.toBeVisible();
});

test('the back button closes the top overlay', () => {
  const onClose = jest.fn();
  renderNestedLayers({ onClose });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('onShow waits for the native modal', () => {
  const onShow = jest.fn();
  render(<Layer name="Sheet" onShow={onShow} />, { wrapper });
  expect(onShow).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(onShow).toHaveBeenCalledTimes(1);
});

test('only on iOS, an overlay that replaces another waits for its dismissal', () => {
  render(<Layer key="menu" name="Menu" />, { wrapper });
  screen.rerender(<Layer key="dialog" name="Dialog" />);
  expect(screen.queryAllByText('Dialog')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});
