import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceSearchResults } from '@/components/places/PlaceSearchResults';
import { BackButton } from '@/components/ui/BackButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_LOCATION_TEXT_LENGTH } from '@/domain/places/locationText';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/metrics';

export function PlaceSearchScreen({ route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { target, query: initialText = '' } = route.params;
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [text, setText] = useState(initialText);
  const query = useDeferredValue(text.length > MAX_LOCATION_TEXT_LENGTH ? text : text.trim());

  function changeText(nextText: string): void {
    setText(nextText);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          placeholder={t(`placeSearch.placeholder.${target}`)}
          // One more than the limit, so that a longer paste is refused instead of cut.
          maxLength={MAX_LOCATION_TEXT_LENGTH + 1}
          value={text}
          onChangeText={changeText}
          style={layoutStyles.fill}
        />
      </View>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.gutter }}
        >
          <PlaceSearchResults query={query} target={target} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.gutter,
  },
});
