import { t } from "i18next";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Avatar, FieldError, Icon, RowGroup, Text, TextInput, useDialogs } from "@/components";
import { useToday } from "@/services";

import { formatExpenseDate } from "../labels";
import { useMemberLookup } from "../useMemberLookup";
import { findTitleError } from "./expense-schema";
import { useExpenseForm } from "./useExpenseForm";

function TitleRow(): ReactNode {
  const { control, values, hasFailedValidation } = useExpenseForm();
  const { ref, value, onChange } = useController({ control, name: "title" }).field;
  const error = hasFailedValidation ? findTitleError(values) : undefined;
  return (
    <View className={`px-3.5 ${error ? "pb-3" : ""}`}>
      <View className="flex-row items-center gap-3">
        <Icon name="create-outline" color="textSecondary" />
        <TextInput
          ref={ref}
          testID="expense-title"
          label={t("expenses.form.title")}
          placeholder={t("expenses.form.titlePlaceholder")}
          returnKeyType="done"
          value={value}
          onChangeText={onChange}
          className="min-h-[52px] flex-1 p-0"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

function DateButton(): ReactNode {
  const dialogs = useDialogs();
  const { values, updateValues } = useExpenseForm();
  const label = t("expenses.form.date");
  const dateText = formatExpenseDate(values.date, useToday());

  async function pickDate(): Promise<void> {
    const date = await dialogs.pickDateTime({ mode: "date", title: label, value: values.date });
    if (date) updateValues({ date });
  }

  return (
    <Pressable
      testID="expense-date"
      role="button"
      aria-label={`${label}: ${dateText}`}
      onPress={pickDate}
      className="min-h-[52px] grow flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name="calendar-outline" color="textSecondary" />
      <Text>{dateText}</Text>
    </Pressable>
  );
}

function PayerButton(): ReactNode {
  const dialogs = useDialogs();
  const getMember = useMemberLookup();
  const { values, updateValues } = useExpenseForm();
  const label = t(values.isRefund ? "expenses.form.refundReceiver" : "expenses.form.payer");
  const payer = getMember(values.payerId);

  async function selectPayer(): Promise<void> {
    const payerId = await dialogs.selectOption({
      title: label,
      selectedValue: values.payerId,
      options: values.participants.map(({ memberId }) => ({
        value: memberId,
        label: getMember(memberId).label,
        leading: <Avatar person={getMember(memberId)} />,
      })),
    });
    if (payerId) updateValues({ payerId });
  }

  return (
    <Pressable
      testID="expense-payer"
      role="button"
      aria-label={`${label}: ${payer.label}`}
      onPress={selectPayer}
      className="min-h-[52px] max-w-full flex-row items-center gap-2 active:opacity-60"
    >
      <Text variant="caption" color="textSecondary" className="shrink-0">
        {label}
      </Text>
      <Avatar person={payer} size={24} />
      <Text variant="subheading" numberOfLines={1} className="shrink">
        {payer.label}
      </Text>
      <Icon name="chevron-forward" size={17} color="textSecondary" />
    </Pressable>
  );
}

export function DetailFields({ hasPayerChoice }: { hasPayerChoice: boolean }): ReactNode {
  return (
    <RowGroup>
      <TitleRow />
      <View className="flex-row flex-wrap gap-x-3 px-3.5">
        <DateButton />
        {hasPayerChoice && <PayerButton />}
      </View>
    </RowGroup>
  );
}
