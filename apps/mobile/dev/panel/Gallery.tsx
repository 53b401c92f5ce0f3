import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import {
  AvatarStack,
  Badge,
  Banner,
  Button,
  Chip,
  ChipGroup,
  DateField,
  Flag,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  ScrollBody,
  SearchField,
  SectionHeader,
  SegmentedControl,
  SkeletonRows,
  Stat,
  StatRow,
  Stepper,
  SwitchRow,
  TabScreen,
  Text,
  TextField,
  useDialogs,
} from "@/components";
import { AppProviders } from "@/features/shell";
import { ServicesContext, type Services } from "@/services";

const TEXT_VARIANTS = [
  "display",
  "title",
  "heading",
  "subheading",
  "body",
  "caption",
  "badge",
  "label",
] as const;
const BUTTON_VARIANTS = ["primary", "secondary", "ghost", "neutral", "destructive"] as const;
const TONES = ["neutral", "primary", "success", "warning", "danger", "accent", "cover"] as const;
const PEOPLE = [..."ABCDEF"].map((displayName, colorIndex) => ({ displayName, colorIndex }));

function Inputs(): ReactNode {
  const [text, setText] = useState("");
  const [date, setDate] = useState("2027-03-01");
  const [count, setCount] = useState(2);
  const [isOn, setIsOn] = useState(true);
  return (
    <>
      <SearchField testID="search" label="Search" value={text} onChangeText={setText} />
      <TextField
        testID="text"
        label="Text field"
        value={text}
        onChangeText={setText}
        error={text ? undefined : "Enter a name."}
      />
      <DateField testID="date" label="Date field" value={date} onChange={setDate} />
      <Stepper
        testID="stepper"
        label="Stepper"
        value={count}
        valueText={String(count)}
        min={1}
        max={9}
        onChange={setCount}
      />
      <SegmentedControl
        testID="segments"
        options={[
          { value: "on", label: "On" },
          { value: "off", label: "Off" },
        ]}
        value={isOn ? "on" : "off"}
        onChange={(value) => setIsOn(value === "on")}
      />
      <ChipGroup>
        <Chip
          testID="chip"
          label="Vietnam"
          leading={<Flag country="VN" />}
          isSelected={isOn}
          onPress={() => setIsOn(!isOn)}
        />
      </ChipGroup>
      <RowGroup>
        <SwitchRow testID="switch" title="Switch row" value={isOn} onChange={setIsOn} />
        <ListRow
          testID="row"
          title="List row"
          subtitle="Subtitle"
          leading={<IconTile icon="bus" color="transport" />}
          trailing="Value"
        />
      </RowGroup>
    </>
  );
}

function GalleryScreen(): ReactNode {
  const { showToast } = useDialogs();
  return (
    <TabScreen testID="gallery-screen" title="Gallery">
      <ScrollBody>
        {TEXT_VARIANTS.map((variant) => (
          <Text key={variant} variant={variant}>
            {variant} · Đà Nẵng
          </Text>
        ))}
        <SectionHeader title="Buttons" />
        {BUTTON_VARIANTS.map((variant) => (
          <Button
            key={variant}
            testID={variant}
            title={variant}
            variant={variant}
            onPress={() => showToast(variant)}
          />
        ))}
        <SectionHeader title="Inputs" />
        <Inputs />
        <SectionHeader title="Display" />
        <View className="flex-row flex-wrap gap-2">
          {TONES.map((tone) => (
            <Badge key={tone} label={tone} tone={tone} />
          ))}
        </View>
        <Banner testID="banner" icon="cloud-offline-outline" message="Banner" />
        <AvatarStack people={PEOPLE} />
        <ProgressBar label="Progress" ratio={0.6} />
        <StatRow>
          <Stat label="Left" value="$190" />
          <Stat label="Daily average" value="$47.65" />
        </StatRow>
        <SkeletonRows rowCount={1} />
      </ScrollBody>
    </TabScreen>
  );
}

export function Gallery({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppProviders>
          <GalleryScreen />
        </AppProviders>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
