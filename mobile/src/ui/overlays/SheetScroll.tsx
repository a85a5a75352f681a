import { space } from '@hourwell/theme';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

/** The keyboard makes a sheet shorter, so the field being typed in is then brought into view with its label. */
export function SheetScroll({ children }: PropsWithChildren) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !content.current?.contains(field)) return;
      field.measureLayout(content.current, (_left, top) => scroll.current?.scrollTo({ y: top - space.xxl }));
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.md, paddingTop: space.xs } });
