import { space } from '@hourwell/theme';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RadioRow } from '../controls/RadioRow';
import { EmptyState } from '../feedback/EmptyState';
import type { IconName } from '../foundation/icons';
import { useUi } from '../foundation/useUi';
import { Sheet } from '../overlays/Sheet';
import { matchesSearch } from './matchesSearch';
import { SearchField } from './SearchField';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  hint?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onPick(value: Value): void;
  onClose(): void;
}

const mostWithoutSearch = 9;

/** Picks one option. A long list is virtualised and gets a search field. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
}: OptionSheetProps<Value>) {
  const { labels } = useUi();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const found = useMemo(() => {
    const matches = matchesSearch(searched);
    return options.filter(({ label, hint = '' }) => matches(`${label} ${hint}`));
  }, [options, searched]);

  const renderOption = ({ value: own, ...row }: Option<Value>) => (
    <RadioRow key={own} {...row} selected={own === value} onSelect={() => onPick(own)} />
  );

  if (options.length > 0 && options.length <= mostWithoutSearch) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View role="radiogroup" style={styles.edgeToEdge}>
          {options.map(renderOption)}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={found}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={labels.noMatches} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.md },
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
