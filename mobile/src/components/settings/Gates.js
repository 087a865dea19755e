import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { Banner } from '@/components/ui';
import { selectReadOnly } from '@/store/selectors';

/** For a setting that the platform keeps, which an expired session cannot reach. */
export function SessionGate({ children }) {
  return useSelector(selectReadOnly) ? <WriteNotice /> : children;
}

/** For a choice that takes effect only for a real family on a phone: says why it does not here. */
export function PhoneOnlyNote({ browser, sample }) {
  const isSample = useSelector((state) => state.session.isSample);
  const message = isSample ? sample : Platform.OS === 'web' && browser;
  return message ? <Banner message={message} /> : null;
}
