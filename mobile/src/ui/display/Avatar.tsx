import type { Tone } from '@hourwell/theme';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';
import { Stack } from '../layout/Stack';
import { initials } from './initials';

/** Stands beside the written name, so screen readers skip it. */
export function Avatar({ name, tone = 'accent', size = 40 }: { name: string; tone?: Tone; size?: number }) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text variant={size >= 56 ? 'figure' : 'smallStrong'} color={tone} allowFontScaling={false}>
        {initials(name)}
      </Text>
    </Stack>
  );
}
