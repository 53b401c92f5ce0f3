import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type FunctionComponent, type NamedExoticComponent } from "react";

/** Compares props by value, because a database read after a write returns new objects for unchanged records too. */
export function memoizeRow<Props extends object>(Row: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(Row, (previousProps, props) => replaceEqualDeep(previousProps, props) === previousProps);
}
