import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError, TextField } from "@/components";
import { renameEndpoint, type LegEndpoint } from "@/domain/itinerary";

interface EndpointFieldProps {
  testID: string;
  label: string;
  value: LegEndpoint | null;
  error?: string;
  onChange(endpoint: LegEndpoint | null): void;
}

/** Takes a catalog destination or any typed name, since a ride can start anywhere. */
export function EndpointField({ testID, label, value, error, onChange }: EndpointFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-1.5">
        <TextField
          testID={testID}
          label={label}
          placeholder={t("itinerary.form.endpointPlaceholder")}
          value={value?.name ?? ""}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(name) => onChange(renameEndpoint(value, name))}
          className="flex-1"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
