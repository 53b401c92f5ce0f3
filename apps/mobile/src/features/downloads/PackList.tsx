import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import {
  Cover,
  Flag,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  Text,
  useDialogs,
} from "@/components";
import {
  useCountries,
  useCountryOptions,
  useDownloadPack,
  useTransferringCountries,
  type PackSummary,
} from "@/data/content";
import { formatIsoDate } from "@/domain/dates";
import { PackButton, usePackControl } from "@/features/handbook";
import { formatDate, formatFileSize, getCountryName } from "@/i18n";
import { DEFAULT_COVER } from "@/theme";

interface PackRowProps {
  country: string;
  cover: string;
  /** Undefined until the first download has finished. */
  pack: PackSummary | undefined;
}

function PackRow({ country, cover, pack }: PackRowProps): ReactNode {
  const name = pack?.name ?? getCountryName(country);
  const control = usePackControl(country, name);
  const { state, stateLabel, sizeBytes } = control;
  const detail =
    pack && state === "saved"
      ? t("handbook.downloads.savedOn", { date: formatDate(formatIsoDate(pack.downloadedAt), "dayMonth") })
      : stateLabel;

  return (
    <ListRow
      testID={`download-${country}`}
      title={name}
      leading={<Cover name={cover} className="h-10 w-10 rounded-tile" />}
      subtitle={
        <View className="gap-1">
          <Text variant="caption" color={state === "failed" ? "danger" : "textSecondary"}>
            {sizeBytes === null ? detail : `${formatFileSize(sizeBytes)} · ${detail}`}
          </Text>
          {state === "downloading" && <ProgressBar label={name} ratio={control.ratio} />}
        </View>
      }
      action={
        <>
          {state !== "saved" && <PackButton control={control} />}
          {state !== "downloading" && (
            <IconButton
              testID={`delete-pack-${country}`}
              icon="trash-outline"
              variant="plain"
              label={t("handbook.pack.actions.saved", { name })}
              onPress={control.confirmRemoval}
            />
          )}
        </>
      }
    />
  );
}

export function PackList({ packs }: { packs: PackSummary[] }): ReactNode {
  const { selectOption } = useDialogs();
  const countries = useCountryOptions();
  const sizeByCountry = new Map(
    useCountries().data?.map(({ code, packSizeBytes }) => [code, formatFileSize(packSizeBytes)]),
  );
  const downloadPack = useDownloadPack().mutate;
  const listedCodes = [...new Set([...packs.map(({ country }) => country), ...useTransferringCountries()])];
  const otherCountries = countries.filter(({ code }) => !listedCodes.includes(code));

  async function addCountry(): Promise<void> {
    const country = await selectOption({
      title: t("handbook.downloads.addCountry"),
      options: otherCountries.map(({ code, name }) => ({
        value: code,
        label: name,
        description: sizeByCountry.get(code),
        leading: <Flag country={code} width={30} />,
      })),
    });
    if (country) downloadPack(country);
  }

  return (
    <RowGroup>
      {listedCodes.map((code) => (
        <PackRow
          key={code}
          country={code}
          cover={countries.find((country) => country.code === code)?.cover ?? DEFAULT_COVER}
          pack={packs.find(({ country }) => country === code)}
        />
      ))}
      {otherCountries.length > 0 && (
        <ListRow
          testID="add-pack"
          title={t("handbook.downloads.addCountry")}
          titleColor="primary"
          leading={<IconTile icon="add" color="primary" />}
          onPress={addCountry}
        />
      )}
    </RowGroup>
  );
}
