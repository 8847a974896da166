import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { findSymbols, SYMBOL_CATEGORIES } from '@/core/stencils/catalog';
import { formatStencilSize } from '@/core/stencils/formatStencilSize';
import { matchesWordStems } from '@/core/stencils/matchesWordStems';
import { getSymbolStencil } from '@/core/stencils/symbolStencil';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import type { Stencil } from '@/types/stencils';

import { CategoryGrid, CUSTOM_CATEGORY_LABEL } from './CategoryGrid';
import { CustomStencilTile } from './CustomStencilTile';
import { StencilTile } from './StencilTile';

/** A constant height keeps the search field above the keyboard while the results change. */
const MIN_BODY_HEIGHT = 520;

/** One letter matches most of the library. */
const MIN_QUERY_LENGTH = 2;

interface StencilPanelProps {
  /** Null for the list of categories. */
  initialCategoryLabel: string | null;
  onChoose: (stencil: Stencil, categoryLabel: string | null) => void;
}

/** The library: its categories, the stencils of one, or the results of a search. */
export function StencilPanel({ initialCategoryLabel, onChoose }: StencilPanelProps): ReactElement {
  const { closePanel } = useCanvasControls();
  const { form } = useCanvasLayout();
  const units = useCanvasState((state) => state.sheet.units);
  const allRecords = useAccountRecords('stencil');
  const [categoryLabel, setCategoryLabel] = useState(initialCategoryLabel);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim().length < MIN_QUERY_LENGTH ? '' : searchText);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const category = SYMBOL_CATEGORIES.find(({ label }) => label === categoryLabel);
  const symbols = query ? findSymbols(query) : (category?.symbols ?? []);
  const records = allRecords.filter(({ name }) =>
    query ? matchesWordStems(name, query) : categoryLabel === CUSTOM_CATEGORY_LABEL,
  );
  const isOverview = !query && categoryLabel === null;

  function chooseStencil(stencil: Stencil): void {
    Keyboard.dismiss();
    onChoose(stencil, categoryLabel);
    // A tablet has room to keep the library beside the drawing.
    if (form !== 'tablet') closePanel();
  }

  function showCategory(label: string | null): void {
    setCategoryLabel(label);
    setSearchText('');
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="All categories" onPress={() => showCategory(null)} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {query ? 'Results' : categoryLabel}
      </AppText>
    </View>
  );

  return (
    <Panel title="Stencils" scrollRef={scrollRef} header={isOverview ? undefined : header}>
      <View style={styles.body}>
        <TextField
          label="Search stencils"
          placeholder="Sofa, door, tree…"
          value={searchText}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearchText}
        />
        <View style={styles.grid}>
          {isOverview && <CategoryGrid customCount={allRecords.length} onOpen={showCategory} />}
          {records.map((record) => (
            <CustomStencilTile key={record.id} record={record} onPress={chooseStencil} />
          ))}
          {symbols.map((symbol) => {
            const stencil = getSymbolStencil(symbol);
            const size = formatStencilSize(stencil.artwork, units);
            return (
              <StencilTile
                key={symbol.name}
                name={symbol.name}
                caption={symbol.view ? `${size}\nElevation` : size}
                stencil={stencil}
                onPress={chooseStencil}
              />
            );
          })}
        </View>
        {!isOverview && records.length + symbols.length === 0 && (
          <View style={styles.empty}>
            <AppText role="heading" variant="label">
              {query ? 'No stencils found' : 'No stencils of your own yet'}
            </AppText>
            <AppText color="textMuted">
              {query ? 'Try another word, or draw your own. ' : ''}Select a drawing with the lasso
              and choose “Save as stencil”.
            </AppText>
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { marginLeft: -SPACING.md, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  body: { minHeight: MIN_BODY_HEIGHT, gap: SPACING.md },
  empty: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
