import { Box, Text, Touchable } from '@/components/ui';

/** A row of tiles, which wraps when large text needs it to. */
export const Tiles = ({ className, ...props }) => (
  <Box className={['-m-0.5 flex-row flex-wrap', className]} {...props} />
);

/**
 * A compact choice, with a `title` or children. The gap to its neighbours is part of its target, so that six
 * fit the smallest phone. As a 'radio' or 'checkbox' it has a `checked` state.
 */
export function Tile({ title, role = 'button', checked, className, faceClassName, children, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(checked)}
      className={['max-w-full grow p-0.5', className]}
      {...props}
    >
      <Box
        className={[
          'grow items-center justify-center rounded-xl border-[1.5px] py-1',
          title && 'px-2',
          checked ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200 bg-white',
          props.disabled && 'border-gray-100 bg-gray-100',
          faceClassName,
        ]}
      >
        {children}
        {title ? (
          <Text
            variant="label"
            className={[
              'max-w-full text-center',
              checked && 'text-indigo-700',
              props.disabled && 'text-gray-400',
            ]}
          >
            {title}
          </Text>
        ) : null}
      </Box>
    </Touchable>
  );
}
