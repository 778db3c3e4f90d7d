import { width } from "@/theme/tokens";
import { Calendar } from "./Calendar";
import type { DatePickerProps } from "./DatePicker";
import { Popover } from "./Popover";

export function DatePicker({ title, anchor, onClose, ...calendar }: DatePickerProps) {
  return (
    <Popover open title={title} anchor={anchor} onClose={onClose} minWidth={width.calendar}>
      <Calendar {...calendar} />
    </Popover>
  );
}
