import type { CalendarDate } from '@hourwell/domain/calendar';
import type { ReportDay } from '@hourwell/domain/time-report';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Text } from '../../../ui';

/** Every cell has this height, so that the columns line up. */
const ROW_HEIGHT = 45;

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
  children(day: ReportDay): ReactNode;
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
  const cell = [styles.cell, { height: ROW_HEIGHT * scale }];
  return (
    <View style={[last ? styles.last : styles.column, { width: width * scale, flexGrow: grows ? 1 : 0 }]}>
      {weeks.map(({ week, days }) => (
        <Fragment key={week}>
          <View style={[cell, styles.band]}>
            <Text variant="tiny" color="muted" align="center" numberOfLines={2}>
              {heading(week)}
            </Text>
          </View>
          {days.map((day) => (
            <View
              key={day.date}
              style={[cell, day.targetMinutes === 0 && styles.dayOff, day.date === today && styles.today]}
            >
              {children(day)}
            </View>
          ))}
        </Fragment>
      ))}
      <View style={[cell, styles.band]}>
        <Text variant="smallStrong" align="center" tabular>
          {footing}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  column: { borderRightWidth: 1, borderColor: colors.hairline },
  last: { borderLeftWidth: 1, marginLeft: -1, borderColor: colors.hairline },
  cell: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
  band: { backgroundColor: colors.recess, paddingHorizontal: space.xxs },
  dayOff: { backgroundColor: colors.page },
  today: { backgroundColor: tones.accent.tint },
}));
