import { ViewPrimitive } from './primitives';

export const Box = ViewPrimitive;

export const Row = ({ className, ...props }) => (
  <Box className={['flex-row items-center gap-3', className]} {...props} />
);

/** A row that breaks onto more lines when its children do not fit. */
export const Wrap = ({ className, ...props }) => (
  <Box className={['flex-row flex-wrap items-center gap-2', className]} {...props} />
);

export const Card = ({ className, ...props }) => (
  <Box className={['gap-3 rounded-2xl border border-gray-200 bg-white p-4', className]} {...props} />
);
