import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { TextInput } from 'react-native';

// React walks the whole tree for each of these on every keystroke, and nothing here listens to them.
for (const name of ['keypress', 'textInput', 'selectionchange']) {
  const stopInFields = (event) => event.target.closest?.('.input-frame') && event.stopPropagation();
  window.addEventListener(name, stopInFields, { capture: true });
}

/**
 * A TextInput that draws a keystroke first and reports it straight after, as a phone's does. A browser
 * would otherwise hold the keystroke back until React had redrawn. Anything else is reported at once.
 */
export function Input({ ref, value, onChangeText, onBlur, onSubmitEditing, ...props }) {
  const nodeRef = useRef(null);
  const [firstValue] = useState(value);
  const owed = useRef(false);
  const latest = useRef(null);
  useImperativeHandle(ref, () => nodeRef.current, []);

  useLayoutEffect(() => {
    latest.current = { onChangeText, onBlur, onSubmitEditing };
    if (!owed.current && nodeRef.current.value !== value) nodeRef.current.value = value;
  });

  function report() {
    if (!owed.current || !nodeRef.current) return;
    owed.current = false;
    latest.current.onChangeText(nodeRef.current.value);
  }

  function onChange({ nativeEvent: { inputType, data } }) {
    owed.current = true;
    const keystroke =
      inputType === 'deleteContentBackward' || (inputType === 'insertText' && data?.length === 1);
    if (keystroke) requestAnimationFrame(() => setTimeout(report));
    else report();
  }

  // Whatever follows must see the whole text, so the last keystroke is drawn into React first.
  const afterReporting = (name) => () => {
    if (owed.current) flushSync(report);
    latest.current[name]?.();
  };

  return (
    <div className="input-frame">
      <TextInput
        {...props}
        ref={nodeRef}
        defaultValue={firstValue}
        onChange={onChange}
        onBlur={afterReporting('onBlur')}
        onSubmitEditing={onSubmitEditing && afterReporting('onSubmitEditing')}
      />
    </div>
  );
}
