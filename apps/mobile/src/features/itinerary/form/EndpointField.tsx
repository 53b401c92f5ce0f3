import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError, IconButton, TextField } from "@/components";
import { renameEndpoint, type LegEndpoint } from "@/domain/itinerary";
import { useDestinationPicker } from "@/features/places";
import { useCurrentTrip } from "@/features/trips";

interface EndpointFieldProps {
  testID: string;
  label: string;
  value: LegEndpoint | null;
  error?: string;
  onChange(endpoint: LegEndpoint | null): void;
}

/** Takes a catalog destination or any typed name, since a ride can start anywhere. */
export function EndpointField({ testID, label, value, error, onChange }: EndpointFieldProps): ReactNode {
  const { countries } = useCurrentTrip().trip;
  const pickDestination = useDestinationPicker();

  async function searchDestinations(): Promise<void> {
    const destination = await pickDestination({ title: label, countries });
    if (destination) onChange({ name: destination.name, destination });
  }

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
        <View className="pb-[3px]">
          <IconButton
            testID={`${testID}-search`}
            icon="search"
            label={t("itinerary.form.searchEndpoint", { label })}
            onPress={searchDestinations}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
