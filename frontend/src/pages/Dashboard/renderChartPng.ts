const PIXEL_RATIO = 2;
const CAPTION_HEIGHT = 24;
const CAPTION_FONT_SIZE = 12;

/** Draws a chart's card without its controls, and `caption` below it. */
export const renderChartPng = async (
  card: HTMLElement,
  caption: string,
): Promise<Blob> => {
  const { toCanvas } = await import("html-to-image");
  const style = getComputedStyle(card);
  const picture = await toCanvas(card, {
    pixelRatio: PIXEL_RATIO,
    skipFonts: true,
    style: { boxShadow: "none" },
    filter: (node: Node) =>
      !(node instanceof Element && node.matches(".no-print")),
  });

  const canvas = new OffscreenCanvas(
    picture.width,
    picture.height + CAPTION_HEIGHT * PIXEL_RATIO,
  );
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.fillStyle = style.backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(picture, 0, 0);

  const padding = parseFloat(style.paddingLeft);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = style.getPropertyValue("--muted-text");
  context.font = `${CAPTION_FONT_SIZE}px ${style.fontFamily}`;
  context.fillText(
    caption,
    padding,
    card.offsetHeight + CAPTION_FONT_SIZE / 2,
    card.offsetWidth - 2 * padding,
  );
  return canvas.convertToBlob();
};
