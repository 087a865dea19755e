import { Office } from '@/components/office/Office';

export default function OfficeDesk() {
  return <Office part="desk" />;
}
