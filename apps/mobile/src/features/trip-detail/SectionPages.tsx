import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen, ScreenContainer } from "react-native-screens";

import { ChecklistsScreen } from "@/features/checklists";
import { DocumentsScreen } from "@/features/documents";
import { ExpensesScreen } from "@/features/expenses";
import { ItineraryScreen } from "@/features/itinerary";
import { MembersScreen } from "@/features/members";
import { NotesScreen } from "@/features/notes";
import type { TripSection } from "@/features/trips";

const DETACHED_STATE = 0;
const ACTIVE_STATE = 2;

/** React skips an unchanged element, so selecting one section does not render the others. */
const PAGES: Record<TripSection, ReactElement> = {
  itinerary: <ItineraryScreen />,
  expenses: <ExpensesScreen />,
  documents: <DocumentsScreen />,
  checklists: <ChecklistsScreen />,
  notes: <NotesScreen />,
  members: <MembersScreen />,
};

/** Mounts a section when it is first selected, and keeps its state and scroll offset from then on. */
export function SectionPages({ selectedSection }: { selectedSection: TripSection }): ReactNode {
  const [mountedSections, setMountedSections] = useState([selectedSection]);
  if (!mountedSections.includes(selectedSection)) setMountedSections([...mountedSections, selectedSection]);

  return (
    <ScreenContainer enabled hasTwoStates style={{ flex: 1 }}>
      {mountedSections.map((section) => (
        <Screen
          key={section}
          enabled
          activityState={section === selectedSection ? ACTIVE_STATE : DETACHED_STATE}
          aria-hidden={section !== selectedSection}
          style={StyleSheet.absoluteFill}
        >
          {PAGES[section]}
        </Screen>
      ))}
    </ScreenContainer>
  );
}
