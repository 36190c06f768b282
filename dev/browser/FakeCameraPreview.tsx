import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { BarcodeViewProps } from '@/services/camera/camera';

import { SAMPLE_PRODUCTS } from '../fakes/sampleProducts';

/** Replaces the camera's picture with one button for each sample barcode. */
export function FakeCameraPreview({ isTorchOn, onScan }: BarcodeViewProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.picture, isTorchOn && styles.litPicture]}>
      {SAMPLE_PRODUCTS.map(({ code, label }) => (
        <Pressable
          key={code}
          role="button"
          aria-label={`Scan ${label}`}
          style={styles.button}
          onPress={() => onScan({ text: code, symbology: 'ean13' })}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: '16%',
    backgroundColor: '#334155',
  },
  litPicture: { backgroundColor: '#64748B' },
  button: { padding: 8, borderRadius: 8, backgroundColor: '#0F172A' },
  label: { color: '#F1F5F9', fontSize: 12 },
});
