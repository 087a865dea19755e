import { Office } from '@/components/office/Office';

export default function OfficeChange() {
  return <Office part="change" />;
}
