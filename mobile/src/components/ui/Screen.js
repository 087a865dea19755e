import { useRef } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScrollContext } from '@/hooks/useReveal';
import { goBack } from '@/utils/navigation';
import { cn, color } from '@/utils/theme';
import { Box } from './Box';
import { Header } from './Header';
import { SessionStrip } from './SessionStrip';

// A browser's keyboard can scroll a region only if it can be focused.
const SCROLL_PROPS = Platform.select({ web: { tabIndex: 0 }, default: {} });

/**
 * A whole screen: the session's strip, a header (`title`, `subtitle`, `actions`, `onBack`), scrolling
 * children, and a `footer` that stays above the keyboard. `onBack={null}` leaves the back tile out.
 */
export function Screen({ children, footer, wide, centred, onRefresh, refreshing = false, ...header }) {
  const scrollRef = useRef(null);
  const column = ['w-full self-center', wide ? 'max-w-5xl' : 'max-w-xl'];
  const pullToRefresh = onRefresh && Platform.OS !== 'web' && (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={color('indigo-600')} />
  );

  return (
    // From Android 15 on, the window no longer shrinks for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={cn('flex-1 bg-white')}>
      <SafeAreaView role="main" style={cn('flex-1')}>
        <SessionStrip />
        {header.title ? (
          <Box className="border-b border-gray-100">
            <Box className={column}>
              <Header onBack={goBack} {...header} />
            </Box>
          </Box>
        ) : null}
        <ScrollContext.Provider value={scrollRef}>
          <ScrollView
            ref={scrollRef}
            style={cn('flex-1 bg-gray-50')}
            contentContainerStyle={cn(column, 'grow gap-4 p-4 pb-8', centred && 'justify-center')}
            keyboardShouldPersistTaps="handled"
            refreshControl={pullToRefresh || undefined}
            {...SCROLL_PROPS}
          >
            {children}
          </ScrollView>
        </ScrollContext.Provider>
        {footer ? (
          <Box className="border-t border-gray-200">
            <Box className="w-full max-w-xl gap-2 self-center px-4 py-3">{footer}</Box>
          </Box>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
