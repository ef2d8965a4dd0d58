import { buffer } from "node:stream/consumers";
import { formatLongDay } from "@lending/core/day-text.ts";
import { toManilaDay } from "@lending/core/day.ts";
import PDFDocument from "pdfkit";
import type { DocumentContent, Recipient, Section } from "../content.ts";
import { type DocumentText, TEXT_BY_LANGUAGE } from "../text/document-text.ts";
import { COLORS, registerFonts, setTextStyle } from "./style.ts";
import { drawFigures, drawTable } from "./tables.ts";

// Lengths are in points.
const PAGE_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FOOTER_HEIGHT = 20;
const CARD_HEIGHT = 104;
const CARD_PADDING = 20;
const SECTION_GAP = 22;

/** A section starts on a new page unless its heading and first rows fit on this one. */
const MIN_SECTION_HEIGHT = 110;

export async function renderPdf(content: DocumentContent, recipient: Recipient, now: Date): Promise<Buffer> {
  const text = TEXT_BY_LANGUAGE[recipient.language].common;
  const pdf = new PDFDocument({
    size: "A4",
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_HEIGHT },
    lang: recipient.language,
    displayTitle: true,
    info: { Title: content.title, Author: content.issuer.name, CreationDate: now },
    bufferPages: true,
  });
  registerFonts(pdf);

  drawHeader(pdf, content, recipient);
  drawHighlights(pdf, content);
  for (const section of content.sections) await drawSection(pdf, section);
  const preparedOn = text.preparedOn(formatLongDay(toManilaDay(now), recipient.language));
  drawFooters(pdf, `${text.reference(content.reference)} · ${preparedOn}`, text);

  pdf.end();
  return buffer(pdf);
}

function drawHeader(pdf: PDFKit.PDFDocument, { issuer, title }: DocumentContent, recipient: Recipient): void {
  const issuerDetails = TEXT_BY_LANGUAGE[recipient.language].common.issuerDetails(issuer);
  setTextStyle(pdf, "heading", "action").text(issuer.name).moveDown(0.2);
  setTextStyle(pdf, "caption", "textMuted").text(issuerDetails.join("\n"), { lineGap: 1.5 }).moveDown(1.8);
  setTextStyle(pdf, "title", "text").text(title).moveDown(0.15);
  setTextStyle(pdf, "lead", "textMuted").text(recipient.fullName).moveDown(1.1);
}

function drawHighlights(pdf: PDFKit.PDFDocument, { highlights }: DocumentContent): void {
  const [[mainLabel, mainValue], ...sideHighlights] = highlights;
  const top = pdf.y;
  pdf.roundedRect(MARGIN, top, CONTENT_WIDTH, CARD_HEIGHT, 12).fill(COLORS.hero);

  setTextStyle(pdf, "body", "onHeroMuted").text(mainLabel, MARGIN + CARD_PADDING, top + 30);
  setTextStyle(pdf.moveDown(0.2), "figure", "onHero").text(mainValue);

  pdf.x = MARGIN + CONTENT_WIDTH * 0.6;
  pdf.y = top + CARD_PADDING;
  for (const [label, value] of sideHighlights) {
    setTextStyle(pdf, "body", "onHeroMuted").text(label);
    setTextStyle(pdf, "heading", "onHero").text(value).moveDown(0.7);
  }

  pdf.x = MARGIN;
  pdf.y = top + CARD_HEIGHT;
}

async function drawSection(pdf: PDFKit.PDFDocument, section: Section): Promise<void> {
  pdf.y += SECTION_GAP;
  if (pdf.y + MIN_SECTION_HEIGHT > pdf.page.maxY()) pdf.addPage();
  setTextStyle(pdf, "heading", "text").text(section.heading).moveDown(0.4);

  switch (section.type) {
    case "figures":
      return drawFigures(pdf, section);
    case "table":
      return drawTable(pdf, section);
    case "paragraphs":
      setTextStyle(pdf, "body", "text").text(section.paragraphs.join("\n"), { lineGap: 2, paragraphGap: 4 });
  }
}

function drawFooters(pdf: PDFKit.PDFDocument, note: string, text: DocumentText["common"]): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.switchToPage(pageIndex);
    const top = page.height - MARGIN;
    // Without a height, text below the bottom margin would start a new page.
    const box = { width: CONTENT_WIDTH, height: FOOTER_HEIGHT };
    setTextStyle(pdf, "caption", "textMuted")
      .text(note, MARGIN, top, box)
      .text(text.pageNumber(pageIndex + 1, pageCount), MARGIN, top, { ...box, align: "right" });
  }
}
