// jest's native views accept anything. This fails a test that draws what a phone would crash on or ignore.
const { readFileSync } = require('node:fs');
const { Profiler, createElement } = require('react');
const renderer = require('react-test-renderer');
const tw = require('twrnc').default;

const typed = (type, names) => names.split(/\s+/).map((name) => [name, type]);

// Android casts these, so `hint={false}` ends the app.
const TYPES = Object.fromEntries([
  ...typed(
    'string',
    `accessibilityHint accessibilityLabel accessibilityLanguage accessibilityLiveRegion accessibilityRole
    aria-label aria-labelledby aria-live aria-valuetext autoCapitalize autoComplete defaultValue ellipsizeMode
    enterKeyHint id importantForAccessibility inputMode keyboardType nativeID pointerEvents
    returnKeyType role submitBehavior testID textContentType`,
  ),
  ...typed(
    'boolean',
    `accessibilityElementsHidden accessibilityViewIsModal accessible aria-busy aria-checked aria-disabled
    aria-expanded aria-hidden aria-modal aria-selected autoCorrect autoFocus busy checked collapsable disabled
    editable enabled expanded focusable horizontal multiline readOnly scrollEnabled secureTextEntry selectable
    selected spellCheck`,
  ),
  ...typed(
    'number',
    'aria-valuemax aria-valuemin aria-valuenow maxFontSizeMultiplier maxLength numberOfLines',
  ),
]);

const BROWSER_ONLY = /^(aria-|data-|className$|href$|htmlFor$|inert$|lang$|title$|onMouse)/;

const ariaPropsIn = (...files) =>
  files.flatMap((file) =>
    readFileSync(require.resolve(`react-native/Libraries/${file}`), 'utf8').match(/aria-[a-z]+/g),
  );

// Read from React Native's source, which names each aria prop that it acts on.
const ARIA_PROPS = {
  View: ariaPropsIn('Components/View/View', 'Components/Pressable/Pressable'),
  Text: ariaPropsIn('Text/Text'),
  TextInput: ariaPropsIn('Components/TextInput/TextInput'),
};

const faults = new Set();

function checkProps({ type, props }) {
  const types = type === 'TextInput' ? { ...TYPES, value: 'string', placeholder: 'string' } : TYPES;
  for (const [name, value] of Object.entries({ ...props, ...props.accessibilityState })) {
    if (value === undefined || value === null || (name.endsWith('checked') && value === 'mixed')) continue;
    if (types[name] && typeof value !== types[name])
      faults.add(`${name} on ${type} must be a ${types[name]}, not ${typeof value} ${value}`);
    if (BROWSER_ONLY.test(name) && ARIA_PROPS[type]?.includes(name) === false)
      faults.add(`React Native ignores ${name} on ${type}`);
  }
}

function checkViews(nodes, parentType) {
  for (const node of nodes) {
    if (typeof node !== 'string') {
      checkProps(node);
      checkViews(node.children ?? [], node.type);
    } else if (node && !['Text', 'TextInput'].includes(parentType)) {
      faults.add(`"${node}" is outside a Text`);
    }
  }
}

// Every frame is checked, also one that is gone by the time that the test looks.
const { create } = renderer;
renderer.create = (element, options) => {
  const onRender = () => checkViews([tree.toJSON() ?? []].flat());
  const checked = (child) => createElement(Profiler, { id: 'strict', onRender }, child);
  const tree = create(checked(element), options);
  const { update } = tree;
  tree.update = (next) => update(checked(next));
  return tree;
};

// twrnc skips what it does not know, and under jest it does not even warn.
const { style, color } = tw;
tw.style = (classes) => {
  for (const name of classes.split(' ').filter(Boolean)) {
    if (!Object.keys(style(name)).length) faults.add(`twrnc does not know the class ${name}`);
  }
  return style(classes);
};
tw.color = (name) => color(name) ?? void faults.add(`twrnc does not know the colour ${name}`);

/** The faults found since the last call. */
function takeFaults() {
  const found = [...faults];
  faults.clear();
  return found;
}

afterEach(() => {
  const found = takeFaults();
  if (found.length) throw new Error(`A phone would crash on or ignore this:\n${found.join('\n')}`);
});

module.exports = { takeFaults };
