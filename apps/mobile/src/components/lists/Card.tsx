import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Pressable, View, type PressableProps, type ViewProps } from "react-native";

const CARD_CLASS_NAME = "overflow-hidden rounded-card border border-border bg-surface";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return <View className={`${CARD_CLASS_NAME} ${className}`} {...props} />;
}

export function PressableCard({ className = "", ...props }: PressableProps & { testID: string }): ReactNode {
  return (
    <Pressable role="button" className={`${CARD_CLASS_NAME} active:opacity-80 ${className}`} {...props} />
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  return <View className={`h-px bg-border ${isInset ? "mx-3.5" : ""}`} />;
}

/** A card with a divider between its children, for a bounded number of rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider isInset />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows form a `RowGroup`. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "rounded-b-card border-b" : ""}`}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}
