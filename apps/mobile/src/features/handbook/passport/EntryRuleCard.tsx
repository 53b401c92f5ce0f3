import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, Flag, Icon, Text } from "@/components";
import type { EntryRule, Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import { findEntryRule } from "@/domain/entry-rules";
import { convertToMinorUnits, formatAmount } from "@/domain/money";
import { getCountryName } from "@/i18n";

import { formatEntryRule, formatProvenance } from "../format";
import { useSelectPassport } from "./useSelectPassport";

function RuleText({ title, message }: { title: string; message: string | null }): ReactNode {
  return (
    <>
      <Text variant="title">{title}</Text>
      {message !== null && (
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      )}
    </>
  );
}

function RuleDetails({ rule }: { rule: EntryRule }): ReactNode {
  const isEstimate = rule.isEstimate || rule.source === null;
  const color = isEstimate ? "warning" : "primary";
  return (
    <>
      <RuleText title={formatEntryRule(rule)} message={rule.note} />
      {rule.feeUsd !== null && rule.feeUsd > 0 && (
        <Text variant="subheading">
          {t("handbook.entryRule.fee", {
            amount: formatAmount(convertToMinorUnits(rule.feeUsd, "USD"), "USD"),
          })}
        </Text>
      )}
      <View className="mt-1.5 flex-row gap-1.5 border-t border-primary/15 pt-2.5">
        <Icon name={isEstimate ? "alert-circle" : "checkmark-circle"} size={15} color={color} />
        <Text variant="badge" weight={600} color={color} className="flex-1">
          {formatProvenance(rule)}
        </Text>
      </View>
    </>
  );
}

/** The entry rule of `guide` for the traveller's passport. A passport without a rule is shown as unknown. */
export function EntryRuleCard({ guide }: { guide: Guide }): ReactNode {
  const [passportCountry] = usePreference("passportCountry");
  const selectPassport = useSelectPassport();

  if (passportCountry === null) {
    return (
      <View testID="entry-rule" className="gap-1 rounded-card bg-primary-subtle p-4">
        <RuleText title={t("handbook.passport.promptTitle")} message={t("handbook.passport.promptMessage")} />
        <Button
          testID="select-passport"
          title={t("handbook.passport.choose")}
          className="mt-2"
          onPress={selectPassport}
        />
      </View>
    );
  }

  const rule = findEntryRule(guide.entry.rules, passportCountry);
  const fallback = passportCountry === guide.country ? "home" : "unknown";
  const isUnknown = rule === null && fallback === "unknown";
  return (
    <View
      testID="entry-rule"
      className={`rounded-card ${isUnknown ? "bg-warning-subtle" : "bg-primary-subtle"}`}
    >
      <View className="flex-row items-center gap-2 pl-4 pt-0.5">
        <Flag country={passportCountry} />
        <Text variant="label" color={isUnknown ? "warning" : "primary"} className="flex-1">
          {t("handbook.passport.yours")}
        </Text>
        <Button
          testID="select-passport"
          variant="ghost"
          size="small"
          title={t("handbook.passport.change")}
          accessibilityLabel={t("handbook.passport.changeLabel")}
          onPress={selectPassport}
        />
      </View>
      <View className="gap-1 px-4 pb-3.5">
        {rule ? (
          <RuleDetails rule={rule} />
        ) : (
          <RuleText
            title={t(`handbook.passport.${fallback}Title`)}
            message={t(`handbook.passport.${fallback}Message`, { country: getCountryName(passportCountry) })}
          />
        )}
      </View>
    </View>
  );
}
