import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type View } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { toCalendarDate } from "@/utils/dates";
import { Button } from "./Button";
import type { CalendarProps } from "./Calendar";
import { Column } from "./Flex";
import { Dialog } from "./Dialog";

export interface DatePickerProps extends CalendarProps {
  title: string;
  anchor: RefObject<View | null>;
  onClose: () => void;
}

const limits = ({ min, max }: DatePickerProps) => ({
  minimumDate: min ? parseISO(min) : undefined,
  maximumDate: max ? parseISO(max) : undefined,
});

function AndroidDatePicker(props: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseISO(props.value),
      ...limits(props),
      onValueChange: (_event, date) => props.onPick(toCalendarDate(date)),
      onDismiss: props.onClose,
    })
  );
  useEffect(() => open(), []);
  return null;
}

/** Waits for Done, because the wheels for month and year also report a date as they turn. */
function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { scheme, tones } = useTheme();
  const [date, setDate] = useState(() => parseISO(props.value));
  const done = () => props.onPick(toCalendarDate(date));
  return (
    <Dialog
      title={props.title}
      onClose={props.onClose}
      actions={<Button weight="filled" label={t("common.done")} onPress={done} />}
    >
      <Column align="center">
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display="inline"
          value={date}
          {...limits(props)}
          themeVariant={scheme}
          accentColor={tones.accent.mark}
          onValueChange={(_event, picked) => setDate(picked)}
        />
      </Column>
    </Dialog>
  );
}

/** The phone's own picker, open for as long as this is mounted. */
export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
