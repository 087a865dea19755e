import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The Home Screen and Lock Screen layout. It is run as text in the widget's own process, so it can use
 * nothing from outside this function but the imports above. The gallery gives it empty props.
 */
export function ApplePlans(props, environment) {
  'widget';
  const family = environment.widgetFamily;
  const onLockScreen = family.startsWith('accessory');
  // StandBy, the Lock Screen and a tinted Home Screen drop the white ground, so the system picks the ink.
  const onWhite =
    !onLockScreen &&
    environment.showsContainerBackground !== false &&
    (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const inks = props.inks ?? {};
  const all = props.children ?? [];
  const shown = all.slice(0, { systemMedium: 3, systemLarge: 6 }[family] ?? 1);
  const more = all.length > shown.length ? ` · +${all.length - shown.length}` : '';
  const tap = widgetURL(shown.length === 1 ? shown[0].link : (props.link ?? 'schoolpickup://parent'));
  const ground = containerBackground(onLockScreen ? '#00000000' : '#ffffff', 'widget');

  const line = (text, size, weight, ink, lines) => (
    <Text
      modifiers={[
        font({ size, weight }),
        lineLimit(lines ?? 1),
        minimumScaleFactor(0.6),
        ...(onWhite ? [foregroundStyle(inks[ink] ?? '#111827')] : []),
      ]}
    >
      {text}
    </Text>
  );
  const card = (parts) => (
    <VStack
      alignment="leading"
      spacing={onLockScreen ? 0 : 2}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        privacySensitive(shown.length > 0),
        ground,
        tap,
      ]}
    >
      {parts}
    </VStack>
  );
  const detail = (row, lines) => line(row.detail, 12, 'regular', row.warns ? 'warning' : 'secondary', lines);

  if (!shown.length) return card([line(props.message ?? 'School Pickup', 14, 'semibold', 'text', 4)]);

  const first = shown[0];
  if (family === 'accessoryInline') {
    const plan = first.warns ? first.detail : first.title;
    return (
      <Text
        modifiers={[privacySensitive(), ground, tap]}
      >{`${first.name}: ${plan} · ${props.dateText}`}</Text>
    );
  }

  const status = line(
    props.status,
    11,
    'regular',
    props.stale ? 'warning' : 'secondary',
    family === 'systemSmall' ? 2 : 1,
  );
  if (family === 'systemSmall' || onLockScreen) {
    const lines = onLockScreen ? 1 : 3;
    return card([
      line(`${first.name} · ${props.dateText}${more}`, 12, 'bold', 'primary'),
      line(first.title, onLockScreen ? 14 : 17, 'bold', 'text', lines),
      detail(first, lines),
      <Spacer key="gap" minLength={0} />,
      status,
    ]);
  }

  const lines = family === 'systemLarge' || shown.length < 3 ? 2 : 1;
  const rows = shown.map((row) => (
    <HStack key={row.link} spacing={8}>
      <Link destination={row.link}>
        <VStack alignment="leading" spacing={0} modifiers={[frame({ maxWidth: 1000, alignment: 'leading' })]}>
          {line(`${row.name}: ${row.title}`, 14, 'bold', 'text', lines)}
          {detail(row, lines)}
        </VStack>
      </Link>
      {row.changeLink !== '' && (
        <Link destination={row.changeLink} modifiers={[accessibilityLabel(row.changeLabel)]}>
          {line(props.change, 13, 'semibold', 'primary')}
        </Link>
      )}
    </HStack>
  ));
  return card([
    line(props.dateText + more, 12, 'bold', 'primary'),
    ...rows,
    <Spacer key="gap" minLength={0} />,
    status,
  ]);
}
