import { router } from "expo-router";
import { t } from "i18next";

import { useDialogs, useOpenLink } from "@/components";
import type { Finding } from "@/domain/trip-validation";
import { openVisaGuide, useSelectPassport } from "@/features/handbook";
import { openItem, useCurrentTrip } from "@/features/trips";
import { getCountryName } from "@/i18n";
import type { MapArea } from "@/services";

import { useDownloadAll } from "./useDownloadAll";

export interface FindingAction {
  title: string;
  onPress(): void;
  isLoading?: boolean;
}

/** The returned function gives the action that fixes a finding, or null if it would edit a read-only trip. */
export function useFindingActions(missingMapAreas: MapArea[]): (finding: Finding) => FindingAction | null {
  const { trip, isReadOnly } = useCurrentTrip();
  const { showMenu } = useDialogs();
  const openLink = useOpenLink();
  const selectPassport = useSelectPassport();
  const download = useDownloadAll(trip.id, missingMapAreas);

  function createEditAction(title: string, onPress: () => void): FindingAction | null {
    return isReadOnly ? null : { title, onPress };
  }

  function createGuideAction(country: string): FindingAction {
    return {
      title: t("tripCheck.actions.visaRules", { country: getCountryName(country) }),
      onPress: () => openVisaGuide(country),
    };
  }

  function openJourneySearch({ date, from, to }: Finding<"border" | "missingTransport">): void {
    router.push(`/journeys/search?from=${from.id}&to=${to.id}&date=${date}&tripId=${trip.id}`);
  }

  function addStay({ date, nightDestinations }: Finding<"missingLodging">): void {
    const [destination] = nightDestinations;
    const changeIndex = nightDestinations.findIndex((candidate) => candidate?.id !== destination?.id);
    const nightCount = changeIndex < 0 ? nightDestinations.length : changeIndex;
    const openStayForm = (): void =>
      router.push(`/trips/${trip.id}/item/new?date=${date}&kind=stay&nightCount=${nightCount}`);
    if (!destination) return openStayForm();
    void showMenu({
      title: t("tripCheck.actions.addStay"),
      actions: [
        {
          id: "browse-stays",
          icon: "search",
          label: t("tripCheck.actions.browseStays", { destination: destination.name }),
          onPress: () => router.push(`/places/search?category=stay&destinationId=${destination.id}`),
        },
        {
          id: "enter-stay",
          icon: "create-outline",
          label: t("tripCheck.actions.enterStay"),
          onPress: openStayForm,
        },
      ],
    });
  }

  return (finding) => {
    switch (finding.type) {
      case "overstay":
        return createGuideAction(finding.country);
      case "advanceVisa":
      case "unknownRule":
        return { title: t("tripCheck.actions.officialSite"), onPress: () => openLink(finding.url) };
      case "arrivalCard":
        return { title: t("tripCheck.actions.openForm"), onPress: () => openLink(finding.card.url) };
      case "missingPassport":
        return { title: t("handbook.passport.choose"), onPress: selectPassport };
      case "passportValidity":
        return {
          title: t("tripCheck.actions.openPassport"),
          onPress: () => router.push(`/vault/${finding.passport.id}`),
        };
      case "border": {
        const needsOtherRoute = finding.severity === "error" || finding.reason === "restricted";
        if (!needsOtherRoute) return createGuideAction(finding.to.country);
        return createEditAction(t("tripCheck.actions.otherRoutes"), () => openJourneySearch(finding));
      }
      case "missingTransport":
        return createEditAction(t("tripCheck.actions.seeRoutes"), () => openJourneySearch(finding));
      case "legOverlap":
        return createEditAction(t("tripCheck.actions.editTimes"), () => openItem(trip.id, finding.item.id));
      case "holidayTravel":
        return createEditAction(t("tripCheck.actions.editDay"), () => openItem(trip.id, finding.item.id));
      case "missingLodging":
        return createEditAction(t("tripCheck.actions.addStay"), () => addStay(finding));
      case "missingDownloads":
        return {
          title: t("tripCheck.actions.download"),
          isLoading: download.isPending,
          onPress: () => download.startDownload(finding),
        };
    }
  };
}
