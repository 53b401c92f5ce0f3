import { render } from "@testing-library/react-native";

import { memoizeRow } from "./memoize-row";
import { useDeferredRows } from "./useDeferredRows";

describe("memoizeRow", () => {
  function countRenders(firstExpense, secondExpense) {
    const renderRow = jest.fn(() => null);
    const Row = memoizeRow(renderRow);
    render(<Row expense={firstExpense} />).rerender(<Row expense={secondExpense} />);
    return renderRow.mock.calls.length;
  }

  test("skips the render for an equal copy of a record", () => {
    expect(countRenders({ shares: [{ value: 1 }] }, { shares: [{ value: 1 }] })).toBe(1);
  });

  test("renders again when a nested value changes", () => {
    expect(countRenders({ shares: [{ value: 1 }] }, { shares: [{ value: 2 }] })).toBe(2);
  });
});

describe("useDeferredRows", () => {
  function listRenderedRows(rows, initialCount) {
    const renderRows = jest.fn((_rows) => null);
    const List = () => renderRows(useDeferredRows(rows, initialCount));
    render(<List />);
    return renderRows.mock.calls.map(([renderedRows]) => renderedRows);
  }

  test("renders the initial rows and then all rows", () => {
    expect(listRenderedRows([1, 2, 3], 1)).toEqual([[1], [1, 2, 3]]);
  });

  test("renders a short list once", () => {
    expect(listRenderedRows([1, 2], 2)).toEqual([[1, 2]]);
  });
});
