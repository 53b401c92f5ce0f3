import { getDatabase } from "@/data/database";
import { createChecklist } from "@/data/repositories/checklists";
import { saveNote } from "@/data/repositories/notes";

import type { SampleContext } from "./sample";

const LARGE_SAMPLE_COPY_COUNT = 10;

const LISTS = [
  {
    kind: "packing",
    title: "Packing",
    openCount: 2,
    texts: [
      "Mosquito repellent",
      "Dry bag",
      "Universal adapter",
      "Padlock",
      "Earplugs for the sleeper bus",
      "Two passport photos",
    ],
  },
  {
    kind: "todo",
    title: "Before Laos",
    openCount: 3,
    texts: ["Change dong for dollars", "Print the e-visa", "Book the first night", "Download the guide"],
  },
] as const;

const NOTES = [
  "Sleeper bus tips\nAsk for a lower berth in the middle. Shoes come off at the door, and the air conditioning runs all night.",
  "Hanoi hostel\nLocker 14. Bags can stay at reception until the bus leaves.",
  "Food to find\nBún chả, egg coffee, cao lầu in Hoi An, bánh xèo further south.",
];

export async function addSampleLists({ services, kind, trip, members }: SampleContext): Promise<void> {
  await getDatabase(services).write(async (context) => {
    for (let copyIndex = 0; copyIndex < (kind === "large" ? LARGE_SAMPLE_COPY_COUNT : 1); copyIndex++) {
      for (const { texts, openCount, ...list } of LISTS) {
        const items = texts.map((text, index) => ({ text, isDone: index >= openCount }));
        await createChecklist(context, { ...list, tripId: trip.id, isPrivate: false, items });
      }
      for (const [index, text] of NOTES.entries()) {
        await saveNote(context, {
          tripId: trip.id,
          text,
          editedBy: members[index % members.length].id,
          installationId: services.getInstallationId(),
          previous: null,
        });
      }
    }
  });
}
