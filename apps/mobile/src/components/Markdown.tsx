import { FONT_FAMILIES, RADII, TYPOGRAPHY, type Colors } from "@slowboat/tokens";
import { createContext, useContext, useMemo, type ReactNode } from "react";
import { Text as NativeText, View, type StyleSheet } from "react-native";
import MarkdownDisplay, { MarkdownIt, type RenderRules } from "react-native-markdown-display";

import { useTheme } from "@/theme";

import { getTextStyle, Text } from "./Text";
import { useOpenLink } from "./useOpenLink";

const PARSER = MarkdownIt({ typographer: true });
const WEB_URL_PATTERN = /^https?:/;

// The library parses and remounts the whole text when a prop changes, so links get their handler by context.
const LinkHandlerContext = createContext<((url: string) => void) | undefined>(undefined);

function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const onLinkPress = useContext(LinkHandlerContext);
  const openLink = useOpenLink();
  return (
    <NativeText role="link" onPress={() => (WEB_URL_PATTERN.test(url) ? openLink(url) : onLinkPress?.(url))}>
      {children}
    </NativeText>
  );
}

const RULES: RenderRules = {
  textgroup: (node, children, [parent]) => (
    <Text key={node.key} {...(parent.type.startsWith("heading") && { role: "heading", variant: "heading" })}>
      {children}
    </Text>
  ),
  link: (node, children) => (
    <Link key={node.key} url={node.attributes.href}>
      {children}
    </Link>
  ),
  list_item: (node, children, [list]) => {
    const isOrdered = list.type === "ordered_list";
    return (
      <View key={node.key} className="flex-row gap-2">
        <Text
          aria-hidden={!isOrdered}
          weight={800}
          color="primary"
          tabular
          className={isOrdered ? "" : "px-1"}
        >
          {isOrdered ? `${Number(list.attributes.start ?? 1) + node.index}.` : "•"}
        </Text>
        <View className="flex-1 gap-2">{children}</View>
      </View>
    );
  },
  softbreak: () => " ",
  // A remote image would be missing offline, so content carries its photos outside the text.
  image: () => null,
};

function createStyles(colors: Colors): StyleSheet.NamedStyles<Record<string, unknown>> {
  const heading = { ...getTextStyle("heading"), marginTop: 10, marginBottom: -2 };
  const code = { backgroundColor: colors.inset, fontFamily: FONT_FAMILIES[600], borderWidth: 0 };
  return {
    body: { ...getTextStyle("body"), color: colors.text, gap: 12 },
    heading1: heading,
    heading2: heading,
    heading3: { ...heading, fontSize: TYPOGRAPHY.subheading.fontSize },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: FONT_FAMILIES[700], fontWeight: "normal" },
    // The bundled font has no italic file.
    em: { fontFamily: FONT_FAMILIES[600], fontStyle: "normal" },
    link: { fontFamily: FONT_FAMILIES[700], color: colors.primary },
    bullet_list: { gap: 8 },
    ordered_list: { gap: 8 },
    blockquote: {
      backgroundColor: colors.warningSubtle,
      borderLeftWidth: 0,
      borderRadius: RADII.tile,
      marginLeft: 0,
      paddingHorizontal: 14,
      paddingVertical: 12,
      gap: 8,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border, borderRadius: RADII.tile },
    tr: { borderColor: colors.border },
    th: { fontFamily: FONT_FAMILIES[700] },
  };
}

interface MarkdownProps {
  children: string;
  /** Handles a link that is not a web address, such as `place:ID`. */
  onLinkPress?(url: string): void;
}

export function Markdown({ children, onLinkPress }: MarkdownProps): ReactNode {
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <LinkHandlerContext value={onLinkPress}>
      <MarkdownDisplay markdownit={PARSER} rules={RULES} style={styles}>
        {children}
      </MarkdownDisplay>
    </LinkHandlerContext>
  );
}
