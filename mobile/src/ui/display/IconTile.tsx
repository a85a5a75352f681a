import type { Tone } from '@hourwell/theme';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { useTheme } from '../foundation/useTheme';
import { Stack } from '../layout/Stack';

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} color={tone} size={Math.max(16, size / 2)} />
    </Stack>
  );
}
