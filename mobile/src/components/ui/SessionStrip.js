import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useText } from '@/hooks/useText';
import { signOut } from '@/store/actions/session';
import { savedPlansViewed } from '@/store/slices/sessionSlice';
import { Row } from './Box';
import { Button } from './Button';
import { Text } from './Text';

function Strip({ title, message, children }) {
  return (
    <Row className="gap-1 border-b border-amber-200 bg-amber-50 pl-4 pr-1">
      <Text variant="secondary" className="flex-1 py-1 text-amber-800">
        <Text variant="secondary" className="font-bold text-amber-800">
          {title}
        </Text>
        {message ? ` · ${message}` : null}
      </Text>
      {children}
    </Row>
  );
}

/** What every screen must say: that this is the sample, or read-only, or that the device failed to save. */
export const SessionStrip = memo(function SessionStrip() {
  const { t } = useText();
  const dispatch = useDispatch();
  const isSample = useSelector((state) => state.session.isSample);
  const viewingSaved = useSelector((state) => state.session.viewingSaved);
  const unsaved = useSelector((state) => state.sync.unsaved.length > 0);
  const action = (title, press) => (
    <Button small variant="ghost" className="max-w-[45%]" title={title} onPress={() => dispatch(press)} />
  );
  return (
    <>
      {isSample && (
        <Strip title={t('strip.sample')} message={t('strip.sampleMessage')}>
          {action(t('strip.exitSample'), signOut())}
        </Strip>
      )}
      {viewingSaved && (
        <Strip title={t('strip.readOnly')} message={t('strip.readOnlyMessage')}>
          {action(t('auth.signIn'), savedPlansViewed(false))}
        </Strip>
      )}
      {unsaved && <Strip title={t('error.storage_failed')} />}
    </>
  );
});
