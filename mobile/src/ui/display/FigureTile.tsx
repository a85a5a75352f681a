import type { Tone } from '@hourwell/theme';
import type { IconName } from '../foundation/icons';
import type { Ink } from '../foundation/ink';
import { Text } from '../foundation/Text';
import { Card, type CardProps } from '../layout/Card';
import { Row } from '../layout/Row';
import { IconTile } from './IconTile';

interface FigureTileProps extends Pick<CardProps, 'onPress' | 'aria-label' | 'children'> {
  label: string;
  value: string;
  valueColor?: Ink;
  hint?: string | null;
  icon?: IconName;
  tone?: Tone;
}

export function FigureTile({
  label,
  value,
  valueColor,
  hint,
  icon,
  tone,
  children,
  ...card
}: FigureTileProps) {
  return (
    <Card accessible gap="xs" {...card}>
      <Row>
        <Text variant="caption" color="muted" grow>
          {label}
        </Text>
        {icon && <IconTile icon={icon} tone={tone} size={28} />}
      </Row>
      <Text variant="figure" color={valueColor}>
        {value}
      </Text>
      {!!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}
