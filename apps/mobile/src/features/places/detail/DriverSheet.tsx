import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, Card, Divider, Sheet, Text, useDialogs } from "@/components";
import type { Place } from "@/data/content";

/** Stacked Thai, Lao and Khmer marks need more room than the text roles give. */
const LINE_HEIGHTS = { name: 48, sentence: 36 };
/** "Please take me here" in the driver's language, which does not follow the app's. */
const LOCAL_REQUESTS: Partial<Record<string, string>> = {
  VN: "Làm ơn đưa tôi đến đây",
  TH: "กรุณาพาไปที่นี่",
  LA: "ກະລຸນາພາຂ້ອຍໄປບ່ອນນີ້",
  KH: "សូមជូនខ្ញុំទៅទីនេះ",
  MY: "Tolong hantar saya ke sini",
  BN: "Tolong hantar saya ke sini",
  ID: "Tolong antar saya ke sini",
};

export function DriverSheet({ place, onClose }: { place: Place; onClose(): void }): ReactNode {
  const { showToast } = useDialogs();
  const localRequest = place.destination && LOCAL_REQUESTS[place.destination.country];
  const name = place.localName ?? place.name;

  async function copyAddress(): Promise<void> {
    await setStringAsync([name, place.address].filter(Boolean).join(", "));
    onClose();
    showToast(t("places.driver.copied"));
  }

  return (
    <Sheet
      title={t("places.detail.showToDriver")}
      onClose={onClose}
      footer={
        <Button
          testID="copy-address"
          variant="secondary"
          icon="copy-outline"
          title={t("places.driver.copy")}
          onPress={() => void copyAddress()}
        />
      }
    >
      <Card>
        <View className="bg-primary px-5 py-4">
          <Text
            variant="title"
            weight={700}
            color="onPrimary"
            className="text-center"
            style={{ lineHeight: LINE_HEIGHTS.sentence }}
          >
            {localRequest ?? t("places.driver.request")}
          </Text>
          {localRequest && (
            <Text variant="caption" color="onPrimary" className="text-center">
              {t("places.driver.request")}
            </Text>
          )}
        </View>
        <View className="gap-1 px-5 py-8">
          <Text
            testID="driver-name"
            variant="display"
            className="text-center"
            style={{ lineHeight: LINE_HEIGHTS.name }}
          >
            {name}
          </Text>
          {name !== place.name && (
            <Text color="textSecondary" className="text-center">
              {place.name}
            </Text>
          )}
        </View>
        {Boolean(place.address) && (
          <>
            <Divider isInset />
            <Text
              testID="driver-address"
              variant="title"
              weight={600}
              className="px-5 py-6 text-center"
              style={{ lineHeight: LINE_HEIGHTS.sentence }}
            >
              {place.address}
            </Text>
          </>
        )}
      </Card>
    </Sheet>
  );
}
