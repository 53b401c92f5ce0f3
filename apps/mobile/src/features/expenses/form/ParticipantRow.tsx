import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import {
  Avatar,
  CheckMark,
  FieldError,
  getControlClassName,
  Text,
  TextInput,
  useAmountInput,
  type TextInputProps,
} from "@/components";
import { formatAmount, getAmountPrefix, type SplitMode } from "@/domain/money";
import { playHaptic } from "@/theme";

import { useMemberLookup } from "../useMemberLookup";
import type { Participant } from "./expense-values";

interface ParticipantRowProps {
  participant: Participant;
  splitMode: SplitMode;
  currency: string;
  shareMinor: number;
  error?: string;
  inputRef?: TextInputProps["ref"];
  onChange(changes: Partial<Participant>): void;
  onFocusAmount(): void;
}

export function ParticipantRow({
  participant,
  splitMode,
  currency,
  shareMinor,
  error,
  inputRef,
  onChange,
  onFocusAmount,
}: ParticipantRowProps): ReactNode {
  const getMember = useMemberLookup();
  const { memberId, isIncluded, exactAmount, weight } = participant;
  const member = getMember(memberId);
  const amountProps = useAmountInput(exactAmount, (text) => onChange({ exactAmount: text }));
  const inputClassName = `my-1.5 px-3 py-0 ${getControlClassName({ hasError: error !== undefined })}`;

  return (
    <View className={`px-3.5 ${error ? "pb-3" : ""}`}>
      <View className="flex-row items-center gap-2.5">
        <Pressable
          testID={`participant-${member.displayName}`}
          role="checkbox"
          aria-checked={isIncluded}
          onPress={() => {
            playHaptic("selection");
            onChange({ isIncluded: !isIncluded });
          }}
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 py-1.5 active:opacity-60"
        >
          <CheckMark isChecked={isIncluded} />
          <Avatar person={member} size={28} />
          <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
            <Text color={isIncluded ? "text" : "textSecondary"} numberOfLines={2} className="max-w-full grow">
              {member.isFormer ? `${member.label} · ${t("expenses.formerMember")}` : member.label}
            </Text>
            {isIncluded && splitMode !== "exact" && (
              <Text testID="participant-share" variant="subheading" tabular>
                {formatAmount(shareMinor, currency)}
              </Text>
            )}
          </View>
        </Pressable>
        {isIncluded && splitMode === "exact" && (
          <TextInput
            ref={inputRef}
            testID={`exact-amount-${member.displayName}`}
            label={t("expenses.form.exactAmount", { name: member.label })}
            variant="subheading"
            inputMode="decimal"
            placeholder={`${getAmountPrefix(currency)}0`}
            {...amountProps}
            onFocus={onFocusAmount}
            className={`w-32 ${inputClassName}`}
            style={{ textAlign: "right" }}
          />
        )}
        {isIncluded && splitMode === "shares" && (
          <TextInput
            ref={inputRef}
            testID={`weight-${member.displayName}`}
            label={t("expenses.form.weight", { name: member.label })}
            variant="subheading"
            inputMode="numeric"
            selectTextOnFocus
            value={weight}
            onChangeText={(text) => onChange({ weight: text })}
            className={`w-16 ${inputClassName}`}
            style={{ textAlign: "center" }}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
