import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from './theme';

/** A field passes its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext(() => {});

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({ scrollRef: externalScrollRef, style, children }) {
  const ownScrollRef = useRef(null);
  const scrollRef = externalScrollRef ?? ownScrollRef;
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const setFocusedField = useCallback(field => {
    focusedFieldRef.current = field;
  }, []);

  // The viewport's layout changes when the keyboard opens.
  function revealFocusedField({ nativeEvent: { layout: viewport } }) {
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (x, y, width, height) => {
        const offset = y + height + spacing.small - viewport.height;
        scrollRef.current?.scrollTo({
          y: Math.max(0, offset),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={revealFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, style]}
      >
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.large, gap: spacing.medium },
});
