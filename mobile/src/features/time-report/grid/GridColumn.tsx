import type { CalendarDate } from '@hourwell/domain/calendar';
import type { ReportDay } from '@hourwell/domain/time-report';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { makeStyles, Text } from '../../../ui';

/** Every cell has this height, so that the columns line up. */
const ROW_HEIGHT = 45;

interface SlotProps {
  ground: 'band' | 'dayOff' | 'today' | null;
  height: number;
  children: ReactElement;
}

/** Saving one cell changes the whole report, so each slot redraws only when its own content differs. */
const Slot = memo(
  function Slot({ ground, height, children }: SlotProps) {
    const styles = useStyles();
    return <View style={[styles.slot, ground && styles[ground], { height }]}>{children}</View>;
  },
  ({ children: before, ...was }, { children: after, ...is }) =>
    shallow(was, is) && before.type === after.type && shallow(before.props, after.props),
);

interface GridColumnProps {
  weeks: readonly { week: number; days: readonly ReportDay[] }[];
  today: CalendarDate;
  width: number;
  /** The system's text size, which the cells grow with. */
  scale: number;
  /** Shares the free width with the other columns that do. */
  grows?: boolean;
  last?: boolean;
  /** Repeated above each week, so that it is never far out of sight. */
  heading(week: number): string;
  footing: string;
  children(day: ReportDay): ReactElement;
}

export function GridColumn({
  weeks,
  today,
  width,
  scale,
  grows,
  last,
  heading,
  footing,
  children,
}: GridColumnProps) {
  const styles = useStyles();
  const height = ROW_HEIGHT * scale;
  function groundOf({ date, targetMinutes }: ReportDay) {
    if (date === today) return 'today';
    return targetMinutes === 0 ? 'dayOff' : null;
  }
  return (
    <View style={[last ? styles.last : styles.column, { width: width * scale, flexGrow: grows ? 1 : 0 }]}>
      {weeks.map(({ week, days }) => (
        <Fragment key={week}>
          <Slot ground="band" height={height}>
            <Text variant="tiny" color="muted" align="center" numberOfLines={2}>
              {heading(week)}
            </Text>
          </Slot>
          {days.map((day) => (
            <Slot key={day.date} ground={groundOf(day)} height={height}>
              {children(day)}
            </Slot>
          ))}
        </Fragment>
      ))}
      <Slot ground="band" height={height}>
        <Text variant="smallStrong" align="center" tabular>
          {footing}
        </Text>
      </Slot>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  column: { borderRightWidth: 1, borderColor: colors.hairline },
  last: { borderLeftWidth: 1, marginLeft: -1, borderColor: colors.hairline },
  slot: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
  band: { backgroundColor: colors.recess, paddingHorizontal: space.xxs },
  dayOff: { backgroundColor: colors.page },
  today: { backgroundColor: tones.accent.tint },
}));
