import { Office } from '@/components/office/Office';

// A link opens its screen on top of the day's list.
export const unstable_settings = { anchor: 'index' };

export default function OfficeLayout() {
  return <Office part="layout" />;
}
