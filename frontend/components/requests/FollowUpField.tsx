import type { Instant } from "@staydesk/domain/common/dates";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { PickerField } from "@/components/common/PickerField";
import { formatDay } from "@/utils/dates";
import { FollowUpPicker } from "./FollowUpPicker";

interface FollowUpFieldProps {
  value: Instant | null;
  onChange: (followUpAt: Instant | null) => void;
  error?: string;
}

export function FollowUpField({ value, onChange, error }: FollowUpFieldProps) {
  const { t } = useTranslation();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const label = t("requests.fields.followUp");
  return (
    <>
      <PickerField
        ref={anchor}
        optional
        label={label}
        icon="alarm-outline"
        text={value ? formatDay(value) : undefined}
        placeholder={t("requests.fields.none")}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FollowUpPicker
          title={label}
          anchor={anchor}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
