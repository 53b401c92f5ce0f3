import { useEffect, useRef } from "react";
import { useController, useWatch } from "react-hook-form";

import { suggestTitle, type ItemFormApi } from "./item-schema";

/**
 * Returns the title that the place or the leg suggests, and keeps a title that was generated from them up to date.
 * Any other title is left unchanged.
 */
export function useGeneratedTitle(control: ItemFormApi["control"]): string {
  const { value: title, onChange: setTitle } = useController({ control, name: "title" }).field;
  const [kind, place, leg] = useWatch({ control, name: ["kind", "place", "leg"] });
  const formTitle = suggestTitle({ kind, place, leg });
  // Transport search names a ride after its destination, not its stop.
  const to = leg.to && { ...leg.to, name: leg.to.destination?.name ?? leg.to.name };
  const searchTitle = suggestTitle({ kind, place, leg: { ...leg, to } });
  const previousTitles = useRef<string[]>([]);

  useEffect(() => {
    if (formTitle === "") return;
    const titles = [formTitle, searchTitle];
    const index = previousTitles.current.indexOf(title);
    if (index !== -1 && titles[index] !== title) setTitle(titles[index]);
    previousTitles.current = titles;
  }, [formTitle, searchTitle, title, setTitle]);

  return formTitle;
}
