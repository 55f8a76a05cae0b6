import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  /** Called once the opening animation has ended. */
  onShow?(): void;
  onClose(): void;
  /** Places the children on the scrim. */
  className: string;
  children: ReactNode;
}

/** A modal is a window of its own, so it needs the theme, a gesture root and toasts again. */
export function Overlay({ label, onShow, onClose, className, children }: OverlayProps) {
  const theme = useTheme();
  const reducedMotion = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeProvider choice={theme.name}>
          <KeyboardAvoidingView behavior="padding" className="flex-1">
            <View className="absolute inset-0 bg-scrim" />
            <View className={`w-full max-w-[520px] flex-1 self-center ${className}`}>
              <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                className="absolute inset-0"
                onPress={onClose}
              />
              {children}
              <ToastHost />
            </View>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
