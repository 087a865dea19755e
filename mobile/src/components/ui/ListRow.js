import { Platform, Switch } from 'react-native';
import { color } from '@/utils/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// iOS's thumb is white already, and loses its shadow when given a colour.
const WHITE_THUMB = Platform.select({
  android: { thumbColor: 'white' },
  web: { activeThumbColor: 'white', style: { height: 24 } },
});

function RowBody({ icon, tone, title, subtitle }) {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Box className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Box>
    </>
  );
}

/** A row that leads somewhere. */
export function ListRow({ icon, tone, title, subtitle, ...props }) {
  return (
    <Touchable className="flex-row items-center gap-3" {...props}>
      <RowBody {...{ icon, tone, title, subtitle }} />
      <Icon name="chevron-forward" size={18} ink="gray-500" />
    </Touchable>
  );
}

/** A row that is on or off; the whole row is the target. */
export function SwitchRow({ icon, title, subtitle, value, onChange, disabled }) {
  const off = color(disabled ? 'gray-300' : 'gray-500');
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <RowBody {...{ icon, title, subtitle }} />
      <Box aria-hidden inert>
        <Switch
          value={Boolean(value)}
          disabled={Boolean(disabled)}
          onValueChange={onChange}
          trackColor={{ true: color(disabled ? 'indigo-300' : 'indigo-600'), false: off }}
          ios_backgroundColor={off}
          {...WHITE_THUMB}
        />
      </Box>
    </Touchable>
  );
}
