import { Card, type Ink, Row, Stack, Text } from '../../ui';

interface Figure {
  label: string;
  value: string;
  color?: Ink;
}

/** A few figures side by side in one card. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <Card>
      <Row wrap justify="space-around" gap="ms">
        {figures.map(({ label, value, color }) => (
          <Stack key={label} accessible align="center" gap="xxs">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="heading" color={color} tabular>
              {value}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
