import { KeyboardAvoidingView, RefreshControl, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { cn, color } from '@/utils/theme';

/** Keeps a screen clear of the system's bars and the keyboard, and lets its parts be swiped. */
export const SafeFrame = ({ children }) => (
  <GestureHandlerRootView>
    {/* From Android 15 on, the window no longer shrinks for the keyboard, so both platforms pad. */}
    <KeyboardAvoidingView behavior="padding" style={cn('flex-1 bg-white')}>
      <SafeAreaView role="main" style={cn('flex-1')}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  </GestureHandlerRootView>
);

/** The props of a screen's ScrollView or list. `className` is its content's; `onRefresh` lets it be pulled down. */
export const scrollProps = ({ className, onRefresh, refreshing = false }) => ({
  style: cn('flex-1 bg-gray-50'),
  contentContainerStyle: cn(className),
  keyboardShouldPersistTaps: 'handled',
  refreshControl: onRefresh ? (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={color('indigo-600')} />
  ) : undefined,
});

export const Scroller = ({ ref, children, ...props }) => (
  <ScrollView ref={ref} {...scrollProps(props)}>
    {children}
  </ScrollView>
);
