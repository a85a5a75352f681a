import { space, type Tone } from '@hourwell/theme';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import type { Action } from '../foundation/Action';
import type { IconName } from '../foundation/icons';
import { Text } from '../foundation/Text';
import { Stack } from '../layout/Stack';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <Stack gap="md" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.column}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && (
        <Stack gap="xs" style={styles.column}>
          <Button {...action} />
          {secondaryAction && <Button variant="bare" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xl },
  column: { minWidth: 180, maxWidth: 280 },
});
