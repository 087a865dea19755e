import { Modal, ScrollView } from 'react-native';
import { useText } from '@/hooks/useText';
import { cn } from '@/utils/theme';
import { Box } from './Box';
import { Button, ButtonRow } from './Button';
import { Text } from './Text';

/** Asks before doing something. Escape and Android's back button cancel. */
export function Dialog({ visible = true, title, message, children, ...props }) {
  const { t } = useText();
  const {
    confirmTitle,
    cancelTitle = t('common.cancel'),
    onConfirm,
    onCancel,
    danger,
    busy,
    disabled,
  } = props;
  if (!visible) return null;
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onCancel}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Box className="flex-1 items-center justify-center bg-black/50 px-4 py-12">
        <Box className="max-h-full w-full max-w-sm rounded-2xl bg-white">
          <ScrollView contentContainerStyle={cn('gap-3 p-4')} keyboardShouldPersistTaps="handled">
            <Text variant="title" heading={2}>
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
            {children}
            <ButtonRow>
              <Button title={cancelTitle} variant="outline" onPress={onCancel} />
              {onConfirm && (
                <Button
                  title={confirmTitle}
                  variant={danger ? 'danger' : 'primary'}
                  busy={busy}
                  disabled={disabled}
                  onPress={onConfirm}
                />
              )}
            </ButtonRow>
          </ScrollView>
        </Box>
      </Box>
    </Modal>
  );
}

/** Takes the props that useLeaveGuard gives. */
export function LeaveDialog(props) {
  const { t } = useText();
  return (
    <Dialog
      danger
      title={t('leave.title')}
      message={t('leave.message')}
      confirmTitle={t('leave.discard')}
      cancelTitle={t('leave.stay')}
      {...props}
    />
  );
}
