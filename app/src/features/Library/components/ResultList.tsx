import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";

// Anchoring the old first row would hide a better result above the screen.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A list of search results, which returns to its top when `scrollResetKey` changes. */
export const ResultList = <Row,>({
  scrollResetKey,
  ...listProps
}: FlashListProps<Row> & { scrollResetKey: string }): ReactNode => {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
};
