import { Redirect } from 'expo-router';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { WriteNotice } from '@/components/plans/WriteNotice';
import { Banner } from '@/components/ui';
import { selectReadOnly } from '@/store/selectors';
import { SettingsScreen } from './SettingsScreen';

/** For a setting that the platform keeps, which an expired session cannot reach. */
export function SessionGate({ children }) {
  return useSelector(selectReadOnly) ? <WriteNotice /> : children;
}

/** A browser has no reminders, widgets or second icon. */
export const HAS_PHONE_SETTINGS = Platform.OS !== 'web';

/** The screen of a setting that only a phone has. In a browser, its address leads to Settings. */
export const PhoneSettingScreen = (props) =>
  HAS_PHONE_SETTINGS ? <SettingsScreen {...props} /> : <Redirect href="/parent/settings" />;

/** For a choice that takes effect only for a real family: says so in the sample. */
export function SampleNote({ message }) {
  return useSelector((state) => state.session.isSample) ? <Banner message={message} /> : null;
}
