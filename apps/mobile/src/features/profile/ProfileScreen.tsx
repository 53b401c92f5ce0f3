import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup, ScrollBody, SectionHeader, TabScreen } from "@/components";
import { AccountCard } from "@/features/auth";
import { BackupRow } from "@/features/backup";
import { VaultRow } from "@/features/documents";
import { DownloadsRow } from "@/features/downloads";
import { AboutRow, PassportRow } from "@/features/handbook";
import { RemindersRow } from "@/features/reminders";

import { AppearanceRow, CurrencyRow } from "./PreferenceRows";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen testID="profile-screen" title={t("profile.title")}>
      <ScrollBody>
        <AccountCard />
        <RowGroup>
          <VaultRow />
          <DownloadsRow />
          <BackupRow />
        </RowGroup>
        <SectionHeader title={t("profile.preferences")} variant="label" />
        <RowGroup>
          <CurrencyRow />
          <PassportRow />
          <RemindersRow />
          <AppearanceRow />
          <AboutRow />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
