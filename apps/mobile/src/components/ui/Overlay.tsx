import { useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import {
  getPresenterId,
  removeLayer,
  upsertLayer,
  useOverlayStack,
  type OverlayLayer,
} from './overlayStack';
import { ToastHost } from './ToastHost';

interface LayerViewProps {
  layer: OverlayLayer;
  isModalShown: boolean;
  isCovered: boolean;
}

function LayerView({ layer, isModalShown, isCovered }: LayerViewProps) {
  const insets = useSafeAreaInsets();
  const reportShow = useEffectEvent(() => layer.onShow?.());
  useEffect(() => {
    if (isModalShown) reportShow();
  }, [isModalShown]);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  // `inert` keeps a browser's keyboard focus out of a covered layer.
  const coverage = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View className="absolute inset-0" onAccessibilityEscape={layer.onClose} {...coverage}>
      <ThemeProvider choice={layer.themeName}>
        <View className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View
            className={`w-full max-w-[520px] flex-1 self-center ${layer.className}`}
            style={{ marginTop: insets.top }}
          >
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              className="absolute inset-0"
              onPress={layer.onClose}
            />
            {layer.children}
          </View>
        </KeyboardAvoidingView>
        <View pointerEvents="box-none" className="absolute h-full w-full max-w-[520px] self-center">
          <ToastHost />
        </View>
      </ThemeProvider>
    </View>
  );
}

/** A modal is a window of its own, so it needs the theme, a gesture root and toasts again. */
function StackModal({ bottomLayer }: { bottomLayer: OverlayLayer }) {
  const reducedMotion = useReducedMotion();
  const [isShown, setShown] = useState(false);
  const layers = [bottomLayer, ...useOverlayStack((stack) => stack.layers).slice(1)];
  const topLayer = layers[layers.length - 1];
  return (
    <Modal
      aria-label={topLayer.label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      onShow={() => setShown(true)}
      onRequestClose={topLayer.onClose}
    >
      <GestureHandlerRootView>
        {layers.map((layer) => (
          <LayerView
            key={layer.id}
            layer={layer}
            isModalShown={isShown}
            isCovered={layer !== topLayer}
          />
        ))}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Open for as long as it is mounted. An overlay that opens over another is drawn in the first one's
 * modal, with the first one's contexts: iOS freezes when two stacked modals close together.
 */
export function Overlay(props: Omit<OverlayLayer, 'id' | 'themeName'>) {
  const id = useId();
  const layer = { ...props, id, themeName: useTheme().name };
  const isPresenter = useOverlayStack((stack) => getPresenterId(stack) === id);
  useLayoutEffect(() => upsertLayer(layer));
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return isPresenter && <StackModal bottomLayer={layer} />;
}
