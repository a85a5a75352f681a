import { StyleSheet, View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { Tappable } from '../foundation/Tappable';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';

export interface ListRowProps extends RowContentProps {
  /** Makes the whole row one button, so it must hold no other. */
  onPress?(): void;
  /** False for a row that acts at once and opens nothing. */
  chevron?: boolean;
  disabled?: boolean;
  /** No side padding: for a row inside a padded card. */
  flush?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  chevron = true,
  disabled,
  flush,
  'aria-label': label,
  ...content
}: ListRowProps) {
  const style = [rowStyles.row, flush && rowStyles.flush];
  if (!onPress) {
    return (
      <View accessible={!content.trailing && !content.children} style={style}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tappable
      aria-label={label}
      feedback={flush ? 'dim' : 'highlight'}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <RowContent {...content} />
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color="muted" />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ chevron: { marginHorizontal: -5 } });
