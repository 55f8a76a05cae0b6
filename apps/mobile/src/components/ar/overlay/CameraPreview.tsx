import type { ScreenRect } from '@fellglow/core/ar/overlay/screen';
import { CameraView } from 'expo-camera';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayColours } from './overlayContext';

interface CameraPreviewProps extends ScreenRect {
  onError(): void;
}

/** Laid out at the sensor's aspect ratio, so that only the parent's bounds crop the image. */
export const CameraPreview = memo(function CameraPreview({
  x,
  y,
  width,
  height,
  onError,
}: CameraPreviewProps) {
  const { cameraTint } = useOverlayColours();
  return (
    <View testID="ar-camera" className="absolute" style={{ left: x, top: y, width, height }}>
      <CameraView facing="back" onMountError={onError} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0" style={{ backgroundColor: cameraTint }} />
    </View>
  );
});
