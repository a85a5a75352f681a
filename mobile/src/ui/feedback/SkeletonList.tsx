import { useUi, type SkeletonProps } from '../foundation/useUi';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';
import { Pulse } from './Pulse';

const shapes = {
  text: [
    { width: '55%', height: 16 },
    { width: '85%', height: 12 },
    { width: '35%', height: 12 },
  ],
  figure: [
    { width: '30%', height: 12 },
    { width: '50%', height: 32 },
    { width: '70%', height: 12 },
  ],
  picture: [
    { width: '40%', height: 16 },
    { width: '100%', height: 180 },
  ],
} satisfies Record<string, SkeletonProps['bars']>;

interface SkeletonListProps {
  count?: number;
  shape?: keyof typeof shapes;
}

/** Cards in the shape of what is loading. */
export function SkeletonList({ count = 6, shape = 'text' }: SkeletonListProps) {
  const { device, labels } = useUi();
  return (
    <Pulse>
      <Stack accessible role="progressbar" aria-label={labels.loading} aria-busy>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <device.Skeleton bars={shapes[shape]} />
          </Card>
        ))}
      </Stack>
    </Pulse>
  );
}
