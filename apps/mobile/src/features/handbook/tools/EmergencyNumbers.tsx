import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, IconTile, RowGroup, Text, useDialogs } from "@/components";
import type { EmergencyNumber } from "@/data/content";
import { useServices } from "@/services";
import type { Visual } from "@/theme";

const SERVICE_VISUALS: Record<EmergencyNumber["service"], Visual> = {
  general: { icon: "alert-circle", color: "danger" },
  police: { icon: "shield", color: "transport" },
  ambulance: { icon: "medkit", color: "danger" },
  fire: { icon: "flame", color: "shopping" },
  touristPolice: { icon: "help-buoy", color: "primary" },
};

export function EmergencyNumbers({ numbers }: { numbers: EmergencyNumber[] }): ReactNode {
  const { openExternalUrl } = useServices();
  const { showToast } = useDialogs();

  function dialNumber(number: string): void {
    openExternalUrl(`tel:${number.replace(/[ -]/g, "")}`).catch(() =>
      showToast(t("handbook.emergency.dialFailed", { number })),
    );
  }

  return (
    <RowGroup>
      {numbers.map(({ service, number }) => {
        const serviceName = t(`handbook.emergency.services.${service}`);
        return (
          <Pressable
            key={service + number}
            testID={`call-${service}`}
            role="button"
            aria-label={t("handbook.emergency.call", { service: serviceName, number })}
            onPress={() => dialNumber(number)}
            className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
          >
            <IconTile {...SERVICE_VISUALS[service]} />
            <View className="flex-1">
              <Text variant="caption" weight={600} color="textSecondary">
                {serviceName}
              </Text>
              <Text variant="title">{number}</Text>
            </View>
            <View className="h-touch w-touch items-center justify-center rounded-pill bg-success">
              <Icon name="call" color="surface" />
            </View>
          </Pressable>
        );
      })}
    </RowGroup>
  );
}
