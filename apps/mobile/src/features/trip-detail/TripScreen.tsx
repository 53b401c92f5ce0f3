import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen, TabStrip } from "@/components";
import { TripStatusBanner } from "@/features/members";
import { showTripSection, TRIP_SECTIONS } from "@/features/trips";

import { SectionPages } from "./SectionPages";
import { TripHeader } from "./TripHeader";
import { useSectionPrefetch } from "./useSectionPrefetch";

export const TripScreen = memo(function TripScreen({ section }: { section: string }): ReactNode {
  const { t } = useTranslation();
  useSectionPrefetch();
  const selectedSection = TRIP_SECTIONS.find((name) => name === section);
  if (!selectedSection) return <NotFoundScreen />;
  return (
    <>
      <TripHeader isExpanded={selectedSection === "itinerary"} />
      <TabStrip
        testID="section"
        options={TRIP_SECTIONS.map((value) => ({ value, label: t(`trips.sections.${value}`) }))}
        value={selectedSection}
        onChange={showTripSection}
      />
      <TripStatusBanner />
      <SectionPages selectedSection={selectedSection} />
    </>
  );
});
