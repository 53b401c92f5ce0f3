import { t } from "i18next";
import type { ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";

import { Badge, CheckMark, Cover, Sheet, useDialogs } from "@/components";
import { COVER_NAMES } from "@/theme";

function CoverSheet({
  selectedName,
  onClose,
}: {
  selectedName: string;
  onClose(name?: string): void;
}): ReactNode {
  return (
    <Sheet title={t("tripForm.coverTitle")} onClose={onClose} isFullHeight>
      <FlatList
        data={COVER_NAMES}
        numColumns={2}
        initialNumToRender={6}
        keyExtractor={(name) => name}
        contentContainerClassName="px-[11px]"
        renderItem={({ item: name }) => (
          <Pressable
            testID={`cover-${name}`}
            role="radio"
            aria-label={name.replace("-", " ")}
            aria-checked={name === selectedName}
            onPress={() => onClose(name)}
            className="w-1/2 p-[5px] active:opacity-70"
          >
            <Cover name={name} className="h-28 items-end rounded-control p-2">
              {name === selectedName && (
                <View className="h-7 w-7 items-center justify-center rounded-pill bg-surface">
                  <CheckMark isChecked />
                </View>
              )}
            </Cover>
          </Pressable>
        )}
      />
    </Sheet>
  );
}

export function CoverField({ value, onChange }: { value: string; onChange(name: string): void }): ReactNode {
  const dialogs = useDialogs();

  async function selectCover(): Promise<void> {
    const name = await dialogs.openOverlay<string>((close) => (
      <CoverSheet selectedName={value} onClose={close} />
    ));
    if (name) onChange(name);
  }

  return (
    <Pressable
      testID="trip-cover"
      role="button"
      aria-label={t("tripForm.changeCover")}
      onPress={selectCover}
      className="active:opacity-80"
    >
      <Cover name={value} className="h-[132px] flex-row items-end justify-end rounded-card p-2.5">
        <Badge label={t("tripForm.changeCover")} icon="image-outline" tone="cover" />
      </Cover>
    </Pressable>
  );
}
