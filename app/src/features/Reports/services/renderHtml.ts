import type {
  Block,
  BlockDocument,
  BlockOf,
  DocumentHeader,
  DocumentPhoto,
  Fact,
  TextSpan,
} from "@chalkline/common/documents/blocks";
import {
  getPrintedSize,
  groupFactRows,
  groupRows,
} from "@chalkline/common/documents/layout";
import { COLUMN_GAP, CONTENT_WIDTH } from "@chalkline/common/documents/styles";
import { getMarkupStrokes } from "@chalkline/common/photos/markup";
import { PRINT_STYLES } from "./printStyles";

/** Base64 content, because expo-print on iOS cannot load local files. */
export interface InlineImages {
  logoPng: string | null;
  jpegsByPhotoId: Map<string, string>;
}

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Widths are relative, because iOS and Android scale a printed page differently. */
const formatWidth = (width: number, parentWidth: number): string =>
  `width: ${(100 * width) / parentWidth}%`;

const renderSpan = ({ text, isBold, isItalic, severity }: TextSpan): string => {
  let html = escapeHtml(text);
  if (isBold) html = `<b>${html}</b>`;
  if (isItalic) html = `<i>${html}</i>`;
  return severity ? `<mark class="${severity}">${html}</mark>` : html;
};

const renderText = (tag: string, spans: TextSpan[]): string =>
  `<${tag} dir="auto">${spans.map(renderSpan).join("")}</${tag}>`;

const renderFactRow = (facts: Fact[]): string =>
  `<dl>${facts.map(({ label, value }) => `<div><dt>${escapeHtml(label)}</dt>${renderText("dd", value)}</div>`).join("")}</dl>`;

const renderTable = ({ columns, rows }: BlockOf<"table">): string => {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const headerCells = columns.map(
    ({ label, weight }) =>
      `<th style="${formatWidth(weight, totalWeight)}">${escapeHtml(label)}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      `<tr>${cells.map((spans) => renderText("td", spans)).join("")}</tr>`,
  );
  return `<table><thead><tr>${headerCells.join("")}</tr></thead><tbody>${bodyRows.join("")}</tbody></table>`;
};

const renderMarkup = (photo: DocumentPhoto): string => {
  const paths = getMarkupStrokes(photo).map(
    ({ d, stroke, strokeWidth }) =>
      `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg viewBox="0 0 ${photo.width} ${photo.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</svg>`;
};

const renderPhoto = (
  photo: DocumentPhoto,
  columnCount: number,
  { jpegsByPhotoId }: InlineImages,
): string => {
  const { id, width, height, placeholder, caption } = photo;
  const jpeg = jpegsByPhotoId.get(id);
  const picture = jpeg
    ? `<img src="data:image/jpeg;base64,${jpeg}">${renderMarkup(photo)}`
    : escapeHtml(placeholder);
  const columnWidth =
    (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
  return `
    <figure style="${formatWidth(columnWidth, CONTENT_WIDTH)}">
      <div class="frame" style="${formatWidth(getPrintedSize(photo, columnWidth).width, columnWidth)}; aspect-ratio: ${width} / ${height}">${picture}</div>
      ${renderText("figcaption", caption)}
    </figure>`;
};

const renderPhotos = (
  { title, photos, columnCount }: BlockOf<"photos">,
  images: InlineImages,
): string => {
  const figures = photos.map((photo) =>
    renderPhoto(photo, columnCount, images),
  );
  const rows = groupRows(figures, columnCount).map(
    (row) => `<div class="photos">${row.join("")}</div>`,
  );
  return `<h4>${escapeHtml(title)}</h4>${rows.join("")}`;
};

const renderBlock = (block: Block, images: InlineImages): string => {
  switch (block.type) {
    case "heading":
      return renderText(`h${block.level}`, block.spans);
    case "paragraph":
      return renderText("p", block.spans);
    case "list": {
      const items = block.items
        .map((blocks) => `<li>${renderBlocks(blocks, images)}</li>`)
        .join("");
      return block.isOrdered
        ? `<ol start="${block.start ?? 1}">${items}</ol>`
        : `<ul>${items}</ul>`;
    }
    case "facts":
      return `<div class="facts">${groupFactRows(block.facts).map(renderFactRow).join("")}</div>`;
    case "table":
      return renderTable(block);
    case "photos":
      return renderPhotos(block, images);
  }
};

const renderBlocks = (blocks: Block[], images: InlineImages): string =>
  blocks.map((block) => renderBlock(block, images)).join("");

const renderHeader = (
  { projectName, projectCode, kind, reference, date }: DocumentHeader,
  { logoPng }: InlineImages,
): string => `
  <header>
    ${logoPng ? `<img src="data:image/png;base64,${logoPng}">` : ""}
    <div><strong>${escapeHtml(projectName)}</strong>${escapeHtml(projectCode ?? "")}</div>
    <div class="reference"><strong>${escapeHtml(kind)}</strong>${escapeHtml([reference, date].filter(Boolean).join(" · "))}</div>
  </header>`;

/** Returns a self-contained page for expo-print. A photo that `images` lacks becomes a placeholder. */
export const renderHtml = (
  { language, title, header, blocks }: BlockDocument,
  images: InlineImages,
): string => `<!DOCTYPE html>
<html lang="${language}">
  <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PRINT_STYLES}</style></head>
  <body>${renderHeader(header, images)}${renderBlocks(blocks, images)}</body>
</html>`;
