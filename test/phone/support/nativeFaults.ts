import { StyleSheet } from 'react-native';

const INVALID_NUMBER = /NaN|Infinity|undefined|null/;
const COMMAND_WITHOUT_COORDINATES = /[mlhvcsqta]\s*([a-df-z]|$)/i;
const CONTROL_ROLES = ['adjustable', 'button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

const isControl = ({ type, props }) =>
  type === 'TextInput'
    ? !props.readOnly
    : CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);

function listElementFaults(element, ancestors) {
  const { type, props, children } = element;
  const styleValues = Object.values(StyleSheet.flatten(props.style) ?? {});
  const faults = {
    'has a string outside <Text>':
      type !== 'Text' && children?.some((child) => typeof child === 'string'),
    [`ignores className "${props.className}"`]:
      props.className && !props.className.startsWith('lucide'),
    'has NaN in a prop or style': [...Object.values(props), ...styleValues].some(Number.isNaN),
    [`has invalid path data "${props.d?.slice(0, 80)}"`]:
      props.d && (INVALID_NUMBER.test(props.d) || COMMAND_WITHOUT_COORDINATES.test(props.d)),
    'is inside an accessible element, where VoiceOver cannot reach it':
      isControl(element) && ancestors.some((ancestor) => ancestor.props.accessible),
  };
  const label = props.testID ?? props['aria-label'] ?? props.accessibilityLabel ?? '';
  return Object.keys(faults)
    .filter((fault) => faults[fault])
    .map((fault) => `<${type} ${label}> ${fault}`);
}

/** What a browser tolerates in a rendered `tree`, but a phone throws on, drops or cannot reach. */
export function listNativeFaults(tree, ancestors = []) {
  return [tree ?? []]
    .flat()
    .filter((node) => typeof node !== 'string')
    .flatMap((element) => [
      ...listElementFaults(element, ancestors),
      ...listNativeFaults(element.children, [...ancestors, element]),
    ]);
}
