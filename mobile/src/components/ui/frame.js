import { KeyboardAvoidingView, RefreshControl, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { cn, color } from '@/utils/theme';

/** Keeps a screen clear of the system's bars and the keyboard. */
export const SafeFrame = ({ children }) => (
  // From Android 15 on, the window no longer shrinks for the keyboard, so both platforms pad.
  <KeyboardAvoidingView behavior="padding" style={cn('flex-1 bg-white')}>
    <SafeAreaView role="main" style={cn('flex-1')}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

/** `className` is its content's. With `onRefresh`, it can be pulled down. */
export const Scroller = ({ ref, className, onRefresh, refreshing = false, children }) => (
  <ScrollView
    ref={ref}
    style={cn('flex-1 bg-gray-50')}
    contentContainerStyle={cn(className)}
    keyboardShouldPersistTaps="handled"
    refreshControl={
      onRefresh ? (
        <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={color('indigo-600')} />
      ) : undefined
    }
  >
    {children}
  </ScrollView>
);
