import { size, space, type Space } from '@hourwell/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../foundation/Action';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { Row } from './Row';
import { Stack } from './Stack';

interface SectionProps {
  title: string;
  /** A count or total, opposite the title. */
  detail?: string;
  action?: Action;
  /** Small print under the content. */
  note?: string;
  gap?: Space;
}

export function Section({ title, detail, action, note, gap, children }: PropsWithChildren<SectionProps>) {
  return (
    <Stack gap={gap}>
      <Row style={styles.inset}>
        <Text variant="section" role="heading" grow>
          {title}
        </Text>
        {!!detail && (
          <Text variant="smallStrong" color="muted" align="right" tabular style={styles.detail}>
            {detail}
          </Text>
        )}
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" color="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Row>
      {children}
      {!!note && (
        <Text variant="small" color="muted" style={styles.inset}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.xs },
  detail: { maxWidth: '60%' },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    marginVertical: -space.ms,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
