// Documented pdfkit features that @types/pdfkit predates.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    registerFont(name: string, font: import("fontkit").Font | import("fontkit").FontCollection): this;
  }

  interface TableOptions {
    /** The number of leading rows to repeat on each page. */
    headerRows?: number;
  }
}
