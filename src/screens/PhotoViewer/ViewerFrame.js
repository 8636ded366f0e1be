import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ContentColumn } from '../../components/ContentColumn';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemeProvider } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Black in both appearances. It closes the screen once `isEmpty`, which sync can also cause. */
export function ViewerFrame({ title, caption, controls, isEmpty, children }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();

  useEffect(() => {
    if (isEmpty && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  const footer = (
    <ContentColumn style={[styles.footer, { marginBottom: bottomInset }]}>
      {caption && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {caption}
        </AppText>
      )}
      <View style={styles.controls}>{controls}</View>
    </ContentColumn>
  );

  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      {isEmpty ? (
        <Screen background="black" />
      ) : (
        <Screen
          background="black"
          header={<ScreenHeader title={title} leading="close" color="white" />}
          footer={footer}
        >
          {children}
        </Screen>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 12, paddingBottom: 16 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
