import type { ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { SkeletonList } from '../feedback/SkeletonList';
import { Spinner } from '../feedback/Spinner';
import { makeStyles } from '../foundation/makeStyles';
import { useLayout } from '../foundation/useLayout';
import { FillsCellContext } from './Card';
import { EqualCells } from './EqualCells';
import { listLines, type ListLine, type ListSection } from './listLines';
import { PinnedFooter } from './PinnedFooter';
import { Section } from './Section';
import { useFrame, type FrameProps } from './useFrame';

export interface ListProps<Item> extends FrameProps {
  items?: readonly Item[];
  /** In place of `items`. Empty sections are left out. */
  sections?: readonly ListSection<Item>[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** The items are rows, joined into one card per section. Otherwise each is its own card. */
  grouped?: boolean;
  /** Scrolls with the list, and stays while it loads or is empty. */
  header?: ReactNode;
  /** Shown in place of no items: an `EmptyState` or an `ErrorState`. */
  empty?: ReactNode;
  loading?: boolean;
  onEndReached?(): void;
  loadingMore?: boolean;
}

/** A whole screen that is one virtualised list. On a tablet, cards stand in two columns. */
export function List<Item>(props: ListProps<Item>) {
  const { items = [], sections, keyOf, renderItem, grouped, header, empty, loading, loadingMore } = props;
  const styles = useStyles();
  const width = props.width ?? (grouped ? 'narrow' : 'wide');
  const frame = useFrame({ ...props, width });
  const columns = useLayout().isTablet && !grouped && width === 'wide' ? 2 : 1;

  function renderLine(line: ListLine<Item>, index: number) {
    if (line.kind === 'title') {
      return (
        <View style={[styles.spaced, index > 0 && styles.laterTitle]}>
          <Section title={line.title} detail={line.detail} />
        </View>
      );
    }
    const [left, right] = line.items.map((item) => renderItem(item));
    if (grouped) {
      return (
        <View style={[styles.row, line.first && styles.firstRow, line.last && styles.lastRow]}>{left}</View>
      );
    }
    return (
      <View style={styles.spaced}>
        {columns === 1 ? (
          left
        ) : (
          <FillsCellContext value>
            <EqualCells cells={[left, right]} gap="sm" />
          </FillsCellContext>
        )}
      </View>
    );
  }

  return (
    <View style={frame.page}>
      <FlatList
        tabIndex={0}
        data={listLines(sections ?? [{ key: 'all', items }], columns, keyOf)}
        renderItem={({ item, index }) => renderLine(item, index)}
        ListHeaderComponent={
          header ? (
            <View style={styles.header}>
              {header}
              <View />
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.empty}>{loading ? <SkeletonList /> : empty}</View>}
        ListFooterComponent={loadingMore ? <Spinner /> : null}
        onEndReached={() => !loadingMore && props.onEndReached?.()}
        onEndReachedThreshold={1}
        initialNumToRender={16}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        // iOS makes room for the keyboard; on Android it would cover the last rows.
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'interactive'}
        refreshControl={frame.refreshControl}
        contentContainerStyle={frame.content}
      />
      {!!props.footer && <PinnedFooter clearance={frame.clearance}>{props.footer}</PinnedFooter>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  // The header ends with an empty view, so the gap under it goes away when it renders nothing.
  header: { gap: space.ms },
  empty: { flexGrow: 1 },
  spaced: { paddingBottom: space.sm },
  laterTitle: { paddingTop: space.ms },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  lastRow: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl, marginBottom: space.sm },
}));
