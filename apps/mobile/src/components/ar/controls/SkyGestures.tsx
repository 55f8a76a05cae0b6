import { convertDragToOffset, type AimOffset } from '@fellglow/core/ar/orientation/aimOffset';
import { getCameraPose } from '@fellglow/core/ar/orientation/attitude';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useOverlay } from '../overlay/overlayContext';

interface SkyGesturesProps {
  focalPx: number;
  canDrag: boolean;
  canPinch: boolean;
  onDrag(offset: AimOffset): void;
  onPinch(scaleChange: number): void;
  onPinchEnd(): void;
  children: ReactNode;
}

export function SkyGestures({
  focalPx,
  canDrag,
  canPinch,
  onDrag,
  onPinch,
  onPinchEnd,
  children,
}: SkyGesturesProps) {
  const { driver } = useOverlay();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(canDrag)
    .maxPointers(1)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      const pose = getCameraPose(driver.getAttitude());
      onDrag(convertDragToOffset({ x: changeX, y: changeY }, pose, focalPx));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(canPinch)
    .onChange(({ scaleChange }) => onPinch(scaleChange))
    .onEnd(() => onPinchEnd());

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View collapsable={false} className="absolute inset-0">
        {children}
      </View>
    </GestureDetector>
  );
}
