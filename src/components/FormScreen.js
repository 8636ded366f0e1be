import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useLayoutMode } from '../context/LayoutContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { ContentColumn } from './ContentColumn';
import { PinnedActions } from './PinnedActions';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

// Room below the focused input for its error or suggestions.
const FIELD_CLEARANCE = 64;
// On a phone in landscape, only the input itself fits between the header and the actions.
const SHORT_WINDOW_CLEARANCE = 12;

const ScrollToViewContext = createContext(null);

/** Returns `scrollToView(view)` of the surrounding FormScreen. */
export function useScrollToView() {
  return useContext(ScrollToViewContext);
}

/** A scrolling form whose focused field and `actions` stay above the keyboard. */
export function FormScreen({ title, actions, children }) {
  const bottomInset = useBottomInset();
  const { isShortWindow } = useLayoutMode();
  const clearance = isShortWindow ? SHORT_WINDOW_CLEARANCE : FIELD_CLEARANCE;
  const [actionsHeight, setActionsHeight] = useState(0);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_CLEARANCE) }),
    );
  }, []);

  const footer = (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <PinnedActions onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}>
        {actions}
      </PinnedActions>
    </KeyboardStickyView>
  );

  return (
    <Screen header={<ScreenHeader title={title} leading="cancel" />} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={actionsHeight - bottomInset + clearance}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <ContentColumn ref={contentRef} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </ContentColumn>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: 16 },
});
