import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';
import { INKS } from './inks';

const opens = (uri) => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });

const Line = ({ text, size = 12, ink = 'secondary', bold }) => (
  <TextWidget text={text} style={{ fontSize: size, color: INKS[ink], fontWeight: bold ? '700' : '400' }} />
);

const ChildRow = ({ row, change }) => (
  <FlexWidget
    {...opens(row.link)}
    accessibilityLabel={`${row.name}: ${row.title}. ${row.detail}`}
    style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingVertical: 4 }}
  >
    <FlexWidget style={{ flex: 1, width: 0, marginRight: 8 }}>
      <Line text={`${row.name}: ${row.title}`} size={15} ink="text" bold />
      <Line text={row.detail} size={13} ink={row.warns ? 'warning' : 'secondary'} />
    </FlexWidget>
    {row.changeLink && (
      <FlexWidget
        {...opens(row.changeLink)}
        accessibilityLabel={row.changeLabel}
        style={{
          height: 44,
          paddingHorizontal: 12,
          justifyContent: 'center',
          borderRadius: 12,
          backgroundColor: INKS.tint,
        }}
      >
        <Line text={change} size={14} ink="primary" bold />
      </FlexWidget>
    )}
  </FlexWidget>
);

export const AndroidPlans = ({ message, dateText, status, stale, link, change, children: rows }) => (
  <FlexWidget
    {...opens(link)}
    accessibilityLabel={message || `${dateText}. ${status}`}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      padding: 12,
      borderRadius: 16,
      backgroundColor: '#ffffff',
    }}
  >
    {message && <Line text={message} size={15} ink="text" />}
    {!message && [
      <Line key="date" text={dateText} size={13} ink="primary" bold />,
      <Line key="status" text={status} ink={stale ? 'warning' : 'secondary'} />,
      <ListWidget key="rows">
        {rows.map((row) => (
          <ChildRow key={row.link} row={row} change={change} />
        ))}
      </ListWidget>,
    ]}
  </FlexWidget>
);
