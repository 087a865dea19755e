import { Screen } from '@/components/ui';
import { goBack } from '@/utils/navigation';

/** A screen one step below Settings. */
export const SettingsScreen = (props) => <Screen onBack={() => goBack('/parent/settings')} {...props} />;
