import { Box } from './Box';

export const SafeFrame = ({ children }) => <main className="box safe-area flex-1 bg-white">{children}</main>;

// A keyboard can scroll a region only if it can be focused.
export const Scroller = ({ className, children }) => (
  <div tabIndex={0} className="box flex-1 overflow-y-auto overflow-x-hidden bg-gray-50">
    <Box className={className}>{children}</Box>
  </div>
);
