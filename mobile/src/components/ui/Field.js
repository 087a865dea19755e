import { useEffect, useId, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { useReveal } from '@/hooks/useReveal';
import { announce } from '@/utils/focus';
import { cn, color } from '@/utils/theme';
import { Box, Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** The line under a control: its error, or else what was understood, or else its hint. */
export function FieldLine({ id, error, reading, hint }) {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);
  if (error) {
    return (
      <Text key="error" id={id} role="alert" variant="secondary" className="font-semibold text-red-700">
        {error}
      </Text>
    );
  }
  return reading || hint ? (
    <Text id={id} variant="secondary" className={reading && 'font-semibold text-indigo-700'}>
      {reading || hint}
    </Text>
  ) : null;
}

/**
 * A labelled text input. `accessory` sits beside it and children go below. `focusRequest` takes the
 * focus each time it becomes a new truthy value. Other props go to the TextInput; a `multiline` one grows
 * with its text.
 */
export function Field(props) {
  const {
    label,
    aside,
    icon,
    error,
    reading,
    spokenReading,
    hint,
    accessory,
    children,
    focusRequest,
    ...input
  } = props;
  const lineId = useId();
  const frameRef = useRef(null);
  const ownRef = useRef(null);
  const inputRef = input.ref ?? ownRef;
  const [focused, setFocused] = useState(false);
  useReveal(frameRef, { focusRef: inputRef, focusRequest, typing: focused, invalid: Boolean(error) });

  const described = error || reading || hint;
  const semantics =
    Platform.OS === 'web'
      ? { 'aria-invalid': Boolean(error), 'aria-describedby': described ? lineId : undefined }
      : { accessibilityHint: error || spokenReading || described || undefined };

  return (
    <Box ref={frameRef} className="gap-1.5">
      <Text variant="label">
        {label}
        {aside ? <Text variant="secondary">{`  ${aside}`}</Text> : null}
      </Text>
      <Row className="gap-2">
        <Row
          className={[
            'flex-1 gap-2 rounded-xl border-[1.5px] border-gray-400 bg-gray-50 pl-3',
            input.multiline && 'items-start',
            focused && 'border-indigo-600 bg-white',
            error && (focused ? 'border-red-700 bg-white' : 'border-red-700 bg-red-50'),
          ]}
        >
          {icon && (
            <Box className="py-3.5">
              <Icon name={icon} size={18} ink={error ? 'red-700' : 'gray-500'} />
            </Box>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={color('gray-500')}
            style={cn(
              'min-h-12 min-w-0 flex-1 py-3 pr-3 text-[16px] font-normal text-gray-900',
              input.multiline && 'min-h-[68px]',
            )}
            textAlignVertical={input.multiline ? 'top' : undefined}
            {...semantics}
            {...input}
            ref={inputRef}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              input.onBlur?.();
            }}
          />
        </Row>
        {accessory}
      </Row>
      <FieldLine id={lineId} error={error} reading={reading} hint={hint} />
      {children}
    </Box>
  );
}
