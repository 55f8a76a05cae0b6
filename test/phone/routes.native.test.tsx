import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Modal } from 'react-native';
import { links } from '@/utils/links';
import { getRuntime, openApp, pressControl, waitForResult, waitUntilIdle } from './support/app';
import { listNativeFaults } from './support/nativeFaults';
import { RESULTS_LINK, ROUTE_CASES } from './support/routeCases';

const ROUTE_NAMES = readdirSync(path.join(__dirname, '../../apps/mobile/app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replaceAll(path.sep, '/').replace('.tsx', ''))
  .sort();

test('every route file has a case', () => {
  expect([...new Set(ROUTE_CASES.map(({ route }) => route))].sort()).toEqual(ROUTE_NAMES);
});

test.each(ROUTE_CASES)('$route shows $content', async ({ route, link, content }) => {
  await openApp(typeof link === 'string' ? link : await link(getRuntime()));
  await waitForResult(() => {
    expect([
      ...screen.queryAllByText(content),
      ...screen.queryAllByLabelText(content),
    ]).not.toHaveLength(0);
  });
  await waitUntilIdle();

  expect(screen.queryAllByTestId(/^trouble-/)).toHaveLength(route === '+not-found' ? 1 : 0);
  expect(listNativeFaults(screen.toJSON())).toEqual([]);
});

test.each([
  { link: links.conditions(), button: /Change place$/, content: 'My position' },
  { link: links.settings, button: 'Delete everything', content: 'Delete everything?' },
])('$button opens an overlay with $content', async ({ link, button, content }) => {
  await openApp(link);
  await pressControl(button);
  await waitForResult(() => screen.getByText(content));
  await waitUntilIdle();

  expect(listNativeFaults(screen.toJSON())).toEqual([]);
});

test('discarding a plan closes its sheet and its dialog', async () => {
  await openApp(RESULTS_LINK);
  await pressControl('Save plan');
  fireEvent.changeText(await waitForResult(() => screen.getByLabelText('Name')), 'Edited');
  await waitForResult(() => screen.getByDisplayValue('Edited'));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressControl('Discard');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a theme change mounts a new map where the camera rested', async () => {
  const getMap = () => screen.UNSAFE_root.findByProps({ androidView: 'texture' });
  const viewState = { center: [-105.3, 37.7], zoom: 6, bearing: 20 };
  await openApp(links.map);
  const lightMap = await waitForResult(getMap);
  fireEvent(lightMap, 'didFinishLoadingStyle');
  fireEvent(lightMap, 'regionDidChange', { nativeEvent: viewState });
  await getRuntime().settings.update({ theme: 'dark' });

  await waitForResult(() =>
    expect(getMap().props.children[0].props.initialViewState).toEqual(viewState),
  );
});

test('onboarding replaces a feature screen', async () => {
  await openApp(links.history);
  await getRuntime().settings.update({ onboardedAt: null });
  await pressControl('Continue');

  expect(screen.getByText('Start with your skyline')).toBeOnTheScreen();
  expect(listNativeFaults(screen.toJSON())).toEqual([]);
});
