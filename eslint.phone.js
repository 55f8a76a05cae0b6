/** Code that works in a browser, and so passes the browser tests, but fails on a phone. */

const UNSTYLED_ELEMENTS =
  '/^(BottomSheet.*|CameraView|FlashList|GLView|Image|LinearGradient|Svg)$/';

const restrictedSyntax = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes lacks toSorted. Copy the array, then sort it.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|RelativeTimeFormat|Segmenter|supportedValuesOf)$/]',
    message: 'Hermes lacks this part of Intl.',
  },
  {
    selector: `JSXOpeningElement:matches([name.object.name="Animated"], [name.name=${UNSTYLED_ELEMENTS}]) > JSXAttribute[name.name=/[cC]lassName$/]`,
    message: 'NativeWind does not map classes on this element. Use style.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Modal"]:not(FunctionDeclaration[id.name="StackModal"] *)',
    message: 'Use Overlay: iOS mishandles stacked and successive modals.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="ScrollView"]:not(:has(JSXAttribute[name.name=/^(horizontal|keyboardShouldPersistTaps)$/]))',
    message:
      'Set keyboardShouldPersistTaps="handled". Otherwise the first tap only closes the keyboard, also in a sheet that a child opens.',
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'iOS ignores this role. Use accessibilityRole="adjustable".',
  },
];

const restrictedGlobals = [
  'Buffer',
  'DOMParser',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'navigator',
].map((name) => ({ name, message: 'A phone lacks it. Browser code belongs in a .web file.' }));

module.exports = { restrictedSyntax, restrictedGlobals };
