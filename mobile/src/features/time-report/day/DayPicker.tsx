import { type CalendarDate, dayOfMonth, isoWeekday } from '@hourwell/domain/calendar';
import { formatMinutes } from '@hourwell/domain/minutes';
import type { ReportDay, Timesheet } from '@hourwell/domain/time-report';
import { space } from '@hourwell/theme';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useToday } from '../../../providers/SessionContext';
import { Icon, makeStyles, Tappable, Text, useLayout } from '../../../ui';
import { timeReportTexts } from '../timeReportTexts';
import { dayFlag } from './dayFlag';

const STRIP_CELL = 54;
const TEXT_SCALE = 1.3;

interface DayPickerProps {
  sheet: Timesheet;
  days: readonly ReportDay[];
  selected: CalendarDate;
  onPick(date: CalendarDate): void;
}

function DayCell({ sheet, day, selected, onPick }: Omit<DayPickerProps, 'days'> & { day: ReportDay }) {
  const t = useTexts(timeReportTexts);
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { date } = day;
  const checked = date === selected;
  const total = day.rows.length > 0 ? formatMinutes(day.workedMinutes) : null;
  const flag = dayFlag(t, sheet, day, today);
  const ink = checked ? 'onAccent' : 'muted';
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      aria-label={[format.longDay(date), total, flag].filter(Boolean).join(', ')}
      onPress={() => onPick(date)}
      style={[
        styles.cell,
        day.targetMinutes > 0 && styles.workday,
        date === today && styles.today,
        checked && styles.checked,
      ]}
    >
      <Text variant="caption" color={ink} maxFontSizeMultiplier={TEXT_SCALE}>
        {format.weekday(date)}
      </Text>
      <Text variant="heading" color={checked ? ink : 'text'} maxFontSizeMultiplier={TEXT_SCALE}>
        {dayOfMonth(date)}
      </Text>
      {flag ? (
        <Icon name="circle-alert" size={15} color={checked ? ink : 'warning'} />
      ) : (
        <Text variant="tiny" color={ink} tabular maxFontSizeMultiplier={TEXT_SCALE}>
          {total ?? '–'}
        </Text>
      )}
    </Tappable>
  );
}

function Strip({ days, ...choice }: DayPickerProps) {
  const styles = useStyles();
  const { width } = useLayout();
  const strip = useRef<ScrollView>(null);
  const index = days.findIndex(({ date }) => date === choice.selected);
  const centre = useCallback(
    (animated: boolean) =>
      strip.current?.scrollTo({ x: space.md + (index + 0.5) * STRIP_CELL - width / 2, animated }),
    [index, width],
  );
  useEffect(() => void centre(true), [centre]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => centre(false)}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {days.map((day) => (
        <View key={day.date} style={styles.inStrip}>
          <DayCell day={day} {...choice} />
        </View>
      ))}
    </ScrollView>
  );
}

function Calendar({ days, ...choice }: DayPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.calendar}>
      {days.map((day, index) => (
        <View
          key={day.date}
          style={[styles.inCalendar, index === 0 && { marginLeft: `${(isoWeekday(day.date) - 1) * 14.28}%` }]}
        >
          <DayCell day={day} {...choice} />
        </View>
      ))}
    </View>
  );
}

/** The period's days with their totals: a strip on a phone, and a calendar on a tablet. */
export function DayPicker(props: DayPickerProps) {
  const Days = useLayout().isTablet ? Calendar : Strip;
  return (
    <View role="radiogroup" aria-label={useTexts(timeReportTexts)('day.pick')}>
      <Days {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  strip: { marginHorizontal: -space.md },
  stripContent: { paddingHorizontal: space.md - space.xxs },
  inStrip: { width: STRIP_CELL, paddingHorizontal: space.xxs },
  calendar: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  inCalendar: { width: '14.28%', padding: space.xxs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  workday: { backgroundColor: colors.card, borderColor: colors.hairline },
  today: { borderColor: colors.accent },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
