import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { type Action, Icon, IconButton, makeStyles, Row, Stack, Tappable, Text } from '../../ui';

interface CaptureFrameProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Opposite the close button. */
  corner?: ReactNode;
  controls: ReactNode;
}

/** The picture between a title and the controls, the same before and after the shutter. */
export function CaptureFrame({ title, onClose, corner, controls, children }: CaptureFrameProps) {
  const styles = useStyles();
  const common = useTexts(commonTexts);
  return (
    <>
      <Row padding="sm">
        <IconButton icon="x" label={common('close')} onPress={onClose} />
        <Text role="heading" variant="heading" align="center" grow>
          {title}
        </Text>
        <View style={styles.corner}>{corner}</View>
      </Row>
      <View style={styles.picture}>{children}</View>
      <Stack gap="ms" padding="md" style={styles.controls}>
        {controls}
      </Stack>
    </>
  );
}

export function CaptureTool({ icon, label, onPress, disabled }: Required<Action> & { disabled: boolean }) {
  const styles = useStyles();
  return (
    <Tappable feedback="highlight" disabled={disabled} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} size={24} />
      <Text variant="smallStrong" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  corner: { width: size.touch },
  picture: {
    flex: 1,
    marginHorizontal: space.sm,
    borderRadius: radius.xxl,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  controls: { width: '100%', maxWidth: size.narrow, alignSelf: 'center' },
  tool: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.sm, borderRadius: radius.lg },
}));
