import { Office } from '@/components/office/Office';

export default function OfficeChild() {
  return <Office part="child" />;
}
