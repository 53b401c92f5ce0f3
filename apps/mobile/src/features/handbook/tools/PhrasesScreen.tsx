import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card, GroupedRow, Icon, ListRow, Sheet, Text, useDialogs } from "@/components";
import type { Guide, Phrase } from "@/data/content";

import { CountryToolScreen } from "./CountryToolScreen";

// Thai, Lao, Khmer and Burmese stack marks above and below a letter, and need taller lines than Latin text.
const LIST_SCRIPT_STYLE = { fontSize: 18, lineHeight: 30 };
const LONG_PHRASE_STYLE = { fontSize: 44, lineHeight: 72, letterSpacing: 0 };
const SHORT_PHRASE_STYLE = { fontSize: 60, lineHeight: 98, letterSpacing: 0 };
const MAX_SHORT_PHRASE_LENGTH = 9;

function PhraseSheet({ phrase, onClose }: { phrase: Phrase; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={phrase.english} isFullHeight onClose={onClose}>
      <ScrollView contentContainerClassName="grow gap-4 px-gutter pt-1">
        <Card className="grow justify-center p-4">
          <Text
            testID="large-phrase"
            variant="display"
            allowFontScaling={false}
            className="text-center"
            style={phrase.local.length <= MAX_SHORT_PHRASE_LENGTH ? SHORT_PHRASE_STYLE : LONG_PHRASE_STYLE}
          >
            {phrase.local}
          </Text>
        </Card>
        <View accessible className="items-center gap-1 pb-2">
          <Text variant="label" color="textSecondary">
            {t("handbook.phrases.say")}
          </Text>
          <Text variant="heading" color="primary" className="text-center">
            {phrase.pronunciation}
          </Text>
        </View>
      </ScrollView>
    </Sheet>
  );
}

function PhraseList({ guide: { phrases, language } }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={phrases}
      contentContainerClassName="px-gutter pb-3"
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" className="pb-3 pt-2">
          {t("handbook.phrases.hint", { language })}
        </Text>
      }
      ListFooterComponent={<View style={{ height: bottom }} />}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === phrases.length - 1}>
          <ListRow
            testID={`phrase-${index}`}
            title={item.english}
            subtitle={
              <>
                <Text weight={600} color="primary" style={LIST_SCRIPT_STYLE}>
                  {item.local}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {item.pronunciation}
                </Text>
              </>
            }
            trailing={<Icon name="expand-outline" size={18} color="textSecondary" />}
            onPress={() => openOverlay((close) => <PhraseSheet phrase={item} onClose={close} />)}
          />
        </GroupedRow>
      )}
    />
  );
}

export function PhrasesScreen({ initialCountry }: { initialCountry?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <CountryToolScreen
      testID="phrases-screen"
      title={t("handbook.phrases.title")}
      initialCountry={initialCountry}
    >
      {(guide) => <PhraseList guide={guide} />}
    </CountryToolScreen>
  );
}
