import { t } from "i18next";

import { getArrivalDate } from "@/domain/itinerary";
import type { Finding, LegItem, MissingDownloads } from "@/domain/trip-validation";
import { formatDate, getCountryName } from "@/i18n";

const MAX_LISTED_DESTINATIONS = 3;

interface FindingText {
  title: string;
  message: string;
}

/** Uses no-break spaces, so that a sentence never wraps inside the date. */
function formatInlineDate(...parameters: Parameters<typeof formatDate>): string {
  return formatDate(...parameters).replace(/ /g, "\u00a0");
}

function joinSentences(...sentences: (string | null | undefined)[]): string {
  return sentences.filter(Boolean).join(" ");
}

function formatList(parts: string[]): string {
  if (parts.length < 2) return parts.join("");
  return t("tripCheck.listPair", { first: parts.slice(0, -1).join(", "), last: parts[parts.length - 1] });
}

function formatDateTime(date: string, time: string | null): string {
  return time
    ? t("tripCheck.legOverlap.dateTime", { date: formatInlineDate(date), time })
    : formatInlineDate(date);
}

function formatLegDate({ title, dayId }: LegItem): string {
  return t("tripCheck.legDate", { title, date: formatInlineDate(dayId) });
}

export function formatMissingDownloads({ countries, mapAreaIds, documentIds }: MissingDownloads): string {
  const parts = [
    countries.length === 1 &&
      t("tripCheck.missingDownloads.guide", { country: getCountryName(countries[0]) }),
    countries.length > 1 && t("tripCheck.missingDownloads.guides", { count: countries.length }),
    mapAreaIds.length > 0 && t("tripCheck.missingDownloads.maps", { count: mapAreaIds.length }),
    documentIds.length > 0 && t("tripCheck.missingDownloads.documents", { count: documentIds.length }),
  ];
  return formatList(parts.filter((part) => part !== false));
}

function describeAdvanceVisa({ country, entryDate, rule }: Finding<"advanceVisa">): FindingText {
  return {
    title: t(`tripCheck.advanceVisa.${rule.kind === "eVisa" ? "eVisa" : "visaRequired"}`, {
      country: getCountryName(country),
    }),
    message: joinSentences(
      entryDate
        ? t("tripCheck.advanceVisa.datedMessage", { date: formatInlineDate(entryDate) })
        : t("tripCheck.advanceVisa.message"),
      rule.note,
    ),
  };
}

function describeArrivalCard({
  country,
  entryDate,
  card,
  pendingOpenDate,
}: Finding<"arrivalCard">): FindingText {
  const values = { name: card.name, date: formatInlineDate(entryDate, "dayMonth") };
  return {
    title: t("tripCheck.arrivalCard.title", { country: getCountryName(country) }),
    message: joinSentences(
      pendingOpenDate
        ? t("tripCheck.arrivalCard.pending", {
            ...values,
            openDate: formatInlineDate(pendingOpenDate, "dayMonth"),
          })
        : t("tripCheck.arrivalCard.open", values),
      card.note,
    ),
  };
}

function describeBorder({ item, to: { country }, crossing, reason }: Finding<"border">): FindingText {
  return {
    title: t(`tripCheck.border.${reason}.title`, {
      crossing: crossing?.name ?? t("tripCheck.border.unnamedCrossing"),
    }),
    message: joinSentences(
      formatLegDate(item),
      crossing?.notes ?? t(`tripCheck.border.${reason}.message`, { country: getCountryName(country) }),
    ),
  };
}

function describeMissingLodging({ date, nightDestinations }: Finding<"missingLodging">): FindingText {
  const names = [...new Set(nightDestinations.flatMap((destination) => destination?.name ?? []))];
  const listedNames =
    names.length > MAX_LISTED_DESTINATIONS
      ? [
          ...names.slice(0, MAX_LISTED_DESTINATIONS),
          t("tripCheck.missingLodging.otherDestinations", { count: names.length - MAX_LISTED_DESTINATIONS }),
        ]
      : names;
  return {
    title: t("tripCheck.missingLodging.title", {
      count: nightDestinations.length,
      date: formatInlineDate(date),
    }),
    message:
      names.length > 0
        ? t("tripCheck.missingLodging.locatedMessage", { destinations: formatList(listedNames) })
        : t("tripCheck.missingLodging.message"),
  };
}

export function describeFinding(finding: Finding): FindingText {
  switch (finding.type) {
    case "overstay":
      return {
        title: t("tripCheck.overstay.title", {
          count: finding.excessDayCount,
          country: getCountryName(finding.country),
        }),
        message: t(`tripCheck.overstay.${finding.isStamped ? "byStamp" : "byRule"}`, {
          date: formatInlineDate(finding.lastPermittedDate, "dayMonth"),
        }),
      };
    case "advanceVisa":
      return describeAdvanceVisa(finding);
    case "arrivalCard":
      return describeArrivalCard(finding);
    case "missingPassport":
      return { title: t("tripCheck.missingPassport.title"), message: t("tripCheck.missingPassport.message") };
    case "unknownRule":
      return {
        title: t("tripCheck.unknownRule.title", { country: getCountryName(finding.country) }),
        message: t("tripCheck.unknownRule.message"),
      };
    case "passportValidity":
      return {
        title: t("tripCheck.passportValidity.title"),
        message: t("tripCheck.passportValidity.message", {
          name: finding.passport.title,
          expiryDate: formatInlineDate(finding.passport.expiryDate, "dayMonthYear"),
          country: getCountryName(finding.country),
          count: finding.requiredMonthCount,
          requiredDate: formatInlineDate(finding.requiredDate, "dayMonthYear"),
        }),
      };
    case "border":
      return describeBorder(finding);
    case "missingTransport":
      return {
        title: t("tripCheck.missingTransport.title", { from: finding.from.name, to: finding.to.name }),
        message: t("tripCheck.missingTransport.message", { date: formatInlineDate(finding.date) }),
      };
    case "legOverlap":
      return {
        title: t("tripCheck.legOverlap.title", { title: finding.item.title }),
        message: t("tripCheck.legOverlap.message", {
          departure: formatDateTime(finding.item.dayId, finding.item.time),
          previousTitle: finding.previousItem.title,
          arrival: formatDateTime(getArrivalDate(finding.previousItem), finding.previousItem.leg.arrivalTime),
        }),
      };
    case "missingLodging":
      return describeMissingLodging(finding);
    case "holidayTravel":
      return {
        title: t("tripCheck.holidayTravel.title", { holiday: finding.holiday.name }),
        message: joinSentences(formatLegDate(finding.item), finding.holiday.note),
      };
    case "missingDownloads":
      return {
        title: t("tripCheck.missingDownloads.title"),
        message: t("tripCheck.missingDownloads.message", { list: formatMissingDownloads(finding) }),
      };
  }
}
