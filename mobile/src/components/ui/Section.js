import { Box } from './Box';
import { Text } from './Text';

export function Section({ title, subtitle, children, ref }) {
  return (
    <Box ref={ref} className="gap-2">
      <Box>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Box>
      {children}
    </Box>
  );
}
