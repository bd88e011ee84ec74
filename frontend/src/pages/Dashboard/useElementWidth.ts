import { useCallback, useState, type RefCallback } from "react";

/** Returns the width of the element that gets the ref; 0 until it is mounted. */
export const useElementWidth = (): [
  width: number,
  ref: RefCallback<HTMLElement>,
] => {
  const [width, setWidth] = useState(0);
  const observeElement = useCallback((element: HTMLElement) => {
    const measureWidth = (): void => {
      setWidth(element.clientWidth);
    };
    measureWidth();
    const observer = new ResizeObserver(measureWidth);
    observer.observe(element);
    return () => {
      observer.disconnect();
    };
  }, []);
  return [width, observeElement];
};
