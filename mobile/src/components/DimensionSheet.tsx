import { searchDimensionValues } from '@hourwell/api/dimensions';
import type { DimensionKind, DimensionValue } from '@hourwell/domain/organisation';
import { space } from '@hourwell/theme';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDebounced } from '../data/useDebounced';
import { usePagedRead } from '../data/usePagedRead';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/useTexts';
import { EmptyState, matchesSearch, RadioRow, SearchField, Sheet, Spinner } from '../ui';
import { LoadError } from './Loaded';

/** A short list is searched on the phone. A long one is searched on the server, and offline among the values seen. */
function useDimensionValues(kind: string, typed: string) {
  const all = usePagedRead(searchDimensionValues, { kind, search: '' });
  const search = useDebounced(all.hasMore ? typed.trim().slice(0, 100) : '');
  const found = usePagedRead(searchDimensionValues, { kind, search }, { offline: search === '' });
  const matches = matchesSearch(typed);
  const values = ((found.data ?? all.data)?.items ?? []).filter(({ code, name }) =>
    matches(`${code} ${name}`),
  );
  return { values, query: found };
}

interface DimensionSheetProps {
  kind: DimensionKind;
  chosen: string | null;
  onPick(value: DimensionValue): void;
  onClose(): void;
}

export function DimensionSheet({ kind, chosen, onPick, onClose }: DimensionSheetProps) {
  const t = useTexts(commonTexts);
  const [typed, setTyped] = useState('');
  const { values, query } = useDimensionValues(kind.id, typed);
  const waiting = query.error ? <LoadError query={query} /> : <Spinner />;
  return (
    <Sheet title={kind.name} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchField value={typed} onChangeText={setTyped} />
      </View>
      <FlatList
        data={values}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <RadioRow
            label={item.name}
            hint={item.code}
            selected={item.code === chosen}
            onSelect={() => onPick(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        onEndReached={query.loadMore}
        ListEmptyComponent={
          query.data ? <EmptyState icon="search" tone="neutral" title={t('noMatches')} /> : waiting
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingBottom: space.sm } });
