import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, Screen, useLayout } from '../../../ui';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';

interface BesideReceiptProps extends PropsWithChildren {
  receiptId: string | null;
  /** How much of a phone's height the photo takes. */
  share: number;
  /** Lies over the photo's top corner. */
  corner?: ReactNode;
  footer?: ReactNode;
}

/** On a tablet the photo stays beside the content. On a phone it scrolls away, to leave room for the keyboard. */
export function BesideReceipt({ receiptId, share, corner, footer, children }: BesideReceiptProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const photo = receiptId !== null && (
    <View style={[styles.photo, isTablet ? styles.fill : { height: Math.max(180, height * share) }]}>
      <ReceiptPhoto key={receiptId} id={receiptId} />
      <View style={styles.corner}>{corner}</View>
    </View>
  );
  return (
    <View style={styles.page}>
      {isTablet && photo && (
        <SafeAreaView edges={['left', 'bottom']} style={styles.side}>
          {photo}
        </SafeAreaView>
      )}
      <Screen width="narrow" footer={footer}>
        {!isTablet && photo}
        {children}
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { flex: 1, paddingTop: space.sm, paddingLeft: space.md, paddingBottom: space.ms },
  photo: { borderRadius: radius.xl, overflow: 'hidden', backgroundColor: colors.recess },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
}));
