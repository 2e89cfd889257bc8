import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useMapColors} from 'theme/mapColors';

const HALO_ALPHA_HEX = '40';

export function LocationMarker(): ReactNode {
  const {marker, markerBorder} = useMapColors();
  return (
    <View collapsable={false} style={[styles.halo, {backgroundColor: marker + HALO_ALPHA_HEX}]}>
      <View style={[styles.dot, {backgroundColor: marker, borderColor: markerBorder}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center'},
  dot: {width: 18, height: 18, borderRadius: 9, borderWidth: 3},
});
