import { Box } from './Box';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <RowBody {...{ icon, title, subtitle }} />
      <Box
        className={[
          'w-12 rounded-full p-1',
          value ? 'items-end bg-indigo-600' : 'bg-gray-500',
          disabled && 'bg-gray-300',
        ]}
      >
        <Box className="h-5 w-5 rounded-full bg-white" />
      </Box>
    </Touchable>
  );
}
