import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { deviceToday, formatFullDate, formatMonth, formatWeekday } from "@/utils/dates";
import { keyProps } from "@/utils/keyProps";
import { mondayOf, monthOf, plusMonths, weeksAround } from "@/utils/months";
import { useStyles } from "./Calendar.styles";
import { Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface DateBounds {
  min?: CalendarDate;
  max?: CalendarDate;
  /** The first and last day of a stay, to tint. */
  span?: [CalendarDate, CalendarDate];
}

export interface CalendarProps extends DateBounds {
  value: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** The browser's month view. Arrows move by day and week, Page Up and Page Down by month. */
export function Calendar({ value, min, max, span, onPick }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clamp = (date: CalendarDate) => (min && date < min ? min : max && date > max ? max : date);
  const [cursor, setCursor] = useState({ date: clamp(value), focus: false });
  const cursorDay = useRef<View>(null);
  const month = monthOf(cursor.date);
  const weeks = weeksAround(cursor.date);
  const today = deviceToday();

  // After a frame, so that the dialog has first noted where to give the focus back.
  useEffect(() => void requestAnimationFrame(() => cursorDay.current?.focus()), []);

  useLayoutEffect(() => {
    if (cursor.focus) cursorDay.current?.focus();
  }, [cursor]);

  const moveTo = (date: CalendarDate, focus = true) => setCursor({ date: clamp(date), focus });
  const keys = keyProps({
    ArrowLeft: () => moveTo(plusDays(cursor.date, -1)),
    ArrowRight: () => moveTo(plusDays(cursor.date, 1)),
    ArrowUp: () => moveTo(plusDays(cursor.date, -7)),
    ArrowDown: () => moveTo(plusDays(cursor.date, 7)),
    PageUp: () => moveTo(plusMonths(cursor.date, -1)),
    PageDown: () => moveTo(plusMonths(cursor.date, 1)),
    Home: () => moveTo(mondayOf(cursor.date)),
    End: () => moveTo(plusDays(mondayOf(cursor.date), 6)),
  });

  return (
    <View style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t("common.calendar.previous")}
          disabled={min !== undefined && month <= monthOf(min)}
          onPress={() => moveTo(plusMonths(cursor.date, -1), false)}
        />
        <Text variant="strong" aria-live="polite">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("common.calendar.next")}
          disabled={max !== undefined && month >= monthOf(max)}
          onPress={() => moveTo(plusMonths(cursor.date, 1), false)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="overline" tone="muted" align="center" style={styles.weekday}>
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      <View role="group" aria-label={formatMonth(month)} {...keys}>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((date, column) => {
              if (monthOf(date) !== month) return <View key={column} style={styles.day} />;
              const picked = date === value;
              const atCursor = date === cursor.date;
              const inSpan = span && date >= span[0] && date <= span[1];
              return (
                <Touchable
                  key={column}
                  ref={atCursor ? cursorDay : undefined}
                  tabIndex={atCursor ? 0 : -1}
                  aria-label={formatFullDate(date)}
                  aria-pressed={picked}
                  disabled={clamp(date) !== date}
                  onPress={() => onPick(date)}
                  style={[
                    styles.day,
                    date === today && styles.today,
                    inSpan && styles.inSpan,
                    picked && styles.picked,
                  ]}
                >
                  <Text
                    tabular
                    variant={picked ? "strong" : "body"}
                    style={picked && styles.onPicked}
                  >
                    {Number(date.slice(8))}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}
