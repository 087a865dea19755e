import { useState } from 'react';
import { Field, IconButton } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function PasswordField(props) {
  const { t } = useText();
  const [visible, setVisible] = useState(false);
  return (
    <Field
      icon="lock-closed-outline"
      secureTextEntry={!visible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      accessory={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
