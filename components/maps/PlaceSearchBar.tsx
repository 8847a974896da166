import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import {
  COLORS,
  FONT_FAMILIES,
  FONT_SIZES,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/core/maps/placeSearch';
import type { MapPickerLogic } from '@/hooks/maps/useMapPickerLogic';
import { usePlaceSearch } from '@/hooks/maps/usePlaceSearch';
import type { Place } from '@/types/maps';

export function PlaceSearchBar({
  onChoose,
}: {
  onChoose: MapPickerLogic['showPoint'];
}): ReactElement {
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);
  const places = 'places' in search ? search.places : [];
  const isCoordinates = search.status === 'coordinates';

  function choosePlace(place: Place): void {
    Keyboard.dismiss();
    setText('');
    onChoose(place, isCoordinates ? 'site' : 'town');
  }

  return (
    <View style={styles.search}>
      <FloatingBar style={styles.bar}>
        {search.status === 'searching' ? (
          <ActivityIndicator aria-label="Searching" color={COLORS.link} style={styles.spinner} />
        ) : (
          <Icon name="magnify" color="textMuted" />
        )}
        <TextInput
          aria-label="Search for a place"
          placeholder="Town, city or coordinates"
          placeholderTextColor={COLORS.textMuted}
          selectionColor={COLORS.link}
          keyboardAppearance="dark"
          enterKeyHint="search"
          autoCorrect={false}
          disableFullscreenUI
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => places.length > 0 && choosePlace(places[0])}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => setText('')} />
        )}
      </FloatingBar>
      {search.status === 'failed' && <Notice text={search.message} />}
      {places.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.results}
        >
          {places.map((place, index) => (
            <ListRow
              key={index}
              icon={isCoordinates ? 'crosshairs' : 'map-marker-outline'}
              label={place.name}
              description={place.region}
              onPress={() => choosePlace(place)}
            />
          ))}
          {!isCoordinates && (
            <AppText variant="caption" color="textMuted" style={styles.credit}>
              Places from GeoNames, CC BY 4.0
            </AppText>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    position: 'absolute',
    inset: SPACING.md,
    maxWidth: 460,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  bar: { padding: 0, paddingLeft: SPACING.md, gap: SPACING.sm },
  spinner: { width: 24 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    outlineWidth: 0,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
  },
  results: {
    flexGrow: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.surface,
  },
  credit: { paddingVertical: SPACING.sm },
});
