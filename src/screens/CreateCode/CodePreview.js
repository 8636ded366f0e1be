import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BarcodeSymbol } from '../../components/BarcodeSymbol';
import { Icon } from '../../components/Icon';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const PREVIEW_HEIGHT = 176;
const PADDING = 8;

const STATUS_MESSAGES = {
  empty: 'The preview appears here as you type',
  invalid: 'Fix the text to see the preview',
  deferred: 'The preview appears when you finish typing',
  encoding: 'Drawing the code…',
};

/** `status` is a key of STATUS_MESSAGES, and says why there is no `symbol`. */
export function CodePreview({ symbology, symbol, status }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(PREVIEW_HEIGHT);
  const { label, icon } = SYMBOLOGIES[symbology];
  const frameColors = {
    backgroundColor: symbol ? colors.white : colors.surfaceMuted,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.frame, frameColors]}>
      <View style={styles.content} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {symbol ? (
          <BarcodeSymbol
            symbol={symbol}
            bounds={{ width, height: PREVIEW_HEIGHT }}
            label={`${label} preview`}
          />
        ) : (
          <>
            {status === 'encoding' ? (
              <ActivityIndicator size="large" color={colors.primary} aria-hidden />
            ) : (
              <Icon name={icon} size={36} color="textSecondary" />
            )}
            <AppText variant="secondary" color="textSecondary" isCentered>
              {STATUS_MESSAGES[status]}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: PADDING, borderWidth: 1, borderRadius: RADII.input },
  content: { alignItems: 'center', justifyContent: 'center', gap: 8, minHeight: PREVIEW_HEIGHT },
});
