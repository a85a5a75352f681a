import { Stack, Text } from '../../ui';

/** Someone's own words, if they wrote any. */
export function Remark({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Stack gap="xxs" accessible>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}
