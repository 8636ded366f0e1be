import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop, SvgXml } from 'react-native-svg';
import { AppText } from '../../src/components/AppText';
import { Chip, ChipRow } from '../../src/components/Chip';
import { useLayoutMode } from '../../src/context/LayoutContext';
import { renderBarcodeSvg } from '../../src/domain/barcodeEncoder';
import { SAMPLE_LABELS } from './sampleLabels';

const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };
// A real camera reports a code in every frame.
const EVENTS_PER_SCAN = 3;

function Cardboard({ isLit }) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="cardboard" cx="50%" cy="30%" r="70%">
          <Stop offset="0" stopColor={isLit ? '#D9B67E' : '#8A7048'} />
          <Stop offset="1" stopColor="#33291B" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cardboard)" />
    </Svg>
  );
}

/** Shows a sample label on a parcel. Picking one sends its events to `onScan`. */
export function FakeViewfinder({ style, isTorchOn, onScan }) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayoutMode();
  const [platform, setPlatform] = useState('ios');
  const [labelSvg, setLabelSvg] = useState(() => renderBarcodeSvg(SAMPLE_LABELS[0].content));

  function scanLabel({ content, events }) {
    setLabelSvg(renderBarcodeSvg(content));
    for (let eventIndex = 0; eventIndex < EVENTS_PER_SCAN; eventIndex += 1) {
      onScan(events[platform]);
    }
  }

  return (
    <View style={style}>
      <Cardboard isLit={isTorchOn} />
      <View style={[styles.label, { marginTop: insets.top + 52 }]}>
        <SvgXml xml={labelSvg} width="100%" height="100%" />
      </View>
      <View
        style={[
          styles.controls,
          { bottom: insets.bottom + 8, maxHeight: isLargeText ? '14%' : '30%' },
        ]}
      >
        {!isLargeText && (
          <AppText variant="overline" color="white">
            Preview camera: pick a label to scan
          </AppText>
        )}
        <ScrollView>
          <ChipRow>
            <Chip
              isSelected
              icon="swap-horizontal"
              label={`${PLATFORM_NAMES[platform]} events`}
              onPress={() => setPlatform(platform === 'ios' ? 'android' : 'ios')}
            />
            {SAMPLE_LABELS.map((label) => (
              <Chip key={label.name} label={label.name} onPress={() => scanLabel(label)} />
            ))}
          </ChipRow>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    top: '13%',
    alignSelf: 'center',
    width: '68%',
    maxWidth: 340,
    height: '18%',
    backgroundColor: '#FFFFFF',
    transform: [{ rotate: '-2deg' }],
  },
  controls: { position: 'absolute', start: 16, end: 16 },
});
